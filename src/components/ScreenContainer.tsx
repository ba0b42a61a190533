import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/theme/useTheme'
import { ContentColumn } from './ContentColumn'

interface ScreenContainerProps {
  children?: ReactNode
  /** A `Footer`, which spans the full width. */
  footer?: ReactNode
  /** False for a route without a native header: the screen then avoids the status bar itself. */
  hasHeader?: boolean
}

export const ScreenContainer = ({ children, footer, hasHeader = true }: ScreenContainerProps) => {
  const { colors } = useTheme()
  const { top } = useSafeAreaInsets()

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background },
        !hasHeader && { paddingTop: top },
      ]}>
      <ContentColumn style={styles.fill}>{children}</ContentColumn>
      {footer}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
