import { StyleSheet, View, type ViewProps } from 'react-native'
import { CARD_SHADOW, RADIUS, SPACE } from '@/theme/metrics'
import { useTheme } from '@/theme/useTheme'

/** A padded surface with its own margins. `GroupedRow`s form a card without this wrapper. */
export const Card = ({ style, ...viewProps }: ViewProps) => {
  const { colors } = useTheme()
  return <View style={[styles.card, { backgroundColor: colors.surface }, style]} {...viewProps} />
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    boxShadow: CARD_SHADOW,
  },
})
