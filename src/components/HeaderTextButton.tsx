import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { TextButton, type TextButtonProps } from './TextButton'

/** A native header does not grow with the text size. */
const MAX_HEADER_FONT_SCALE = 1.25

/** Bold by default, for the confirming action. Other actions use the `body` variant. */
export const HeaderTextButton = (props: TextButtonProps) => (
  <View style={styles.container}>
    <TextButton variant="bodyStrong" maxFontScale={MAX_HEADER_FONT_SCALE} {...props} />
  </View>
)

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACE.md },
})
