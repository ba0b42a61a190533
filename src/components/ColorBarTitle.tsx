import { StyleSheet, View } from 'react-native'
import { RADIUS, SPACE, TEXT_MARGIN } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { AppText } from './AppText'

const MAX_LARGE_TITLE_LENGTH = 40
const MAX_MEDIUM_TITLE_LENGTH = 80

/** A long title gets a smaller size, so that the content below it stays in view. */
const getTitleVariant = (titleLength: number, isNarrow: boolean) => {
  if (titleLength <= MAX_LARGE_TITLE_LENGTH) return isNarrow ? 'heading' : 'title'
  return titleLength <= MAX_MEDIUM_TITLE_LENGTH && !isNarrow ? 'heading' : 'bodyStrong'
}

interface ColorBarTitleProps {
  title: string
  subtitle?: string
  /** A colour value, such as `colors.changed` or a device calendar's colour. */
  color: string
}

export const ColorBarTitle = ({ title, subtitle, color }: ColorBarTitleProps) => {
  const variant = getTitleVariant(title.length, useIsNarrowLayout())

  return (
    <View style={styles.container}>
      <View style={[styles.bar, { backgroundColor: color }]} />
      <View style={styles.text}>
        <AppText role="heading" variant={variant} selectable>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    gap: SPACE.lg,
    marginHorizontal: TEXT_MARGIN,
    marginTop: SPACE.xs,
    marginBottom: SPACE.lg,
  },
  bar: { width: 6, minHeight: 40, borderRadius: RADIUS.pill },
  text: { flex: 1, justifyContent: 'center' },
})
