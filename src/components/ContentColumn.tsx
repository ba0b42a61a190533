import { StyleSheet, View, type ViewProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_CONTENT_WIDTH } from '@/theme/metrics'

/** A centred column of readable width that avoids the side insets in landscape. */
export const ContentColumn = ({ style, ...viewProps }: ViewProps) => {
  const { left, right } = useSafeAreaInsets()
  const insetStyle = {
    maxWidth: MAX_CONTENT_WIDTH + left + right,
    paddingLeft: left,
    paddingRight: right,
  }

  return <View style={[styles.column, insetStyle, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  column: { width: '100%', alignSelf: 'center' },
})
