import { StyleSheet, View } from 'react-native'

interface ColorDotProps {
  /** A device calendar's colour. */
  color: string
}

export const ColorDot = ({ color }: ColorDotProps) => (
  <View style={[styles.dot, { backgroundColor: color }]} />
)

const styles = StyleSheet.create({
  dot: { width: 14, height: 14, borderRadius: 7 },
})
