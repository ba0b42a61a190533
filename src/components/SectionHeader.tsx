import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import { AppText } from './AppText'

interface SectionHeaderProps {
  title: string
  /** A `TextButton` at the trailing edge. */
  action?: ReactNode
}

export const SectionHeader = ({ title, action }: SectionHeaderProps) => (
  <View style={styles.header}>
    <AppText
      role="heading"
      variant="detailStrong"
      color="secondaryText"
      numberOfLines={3}
      style={styles.title}>
      {title}
    </AppText>
    {action}
  </View>
)

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: TEXT_MARGIN,
  },
  title: { flex: 1, paddingTop: SPACE.xs, paddingBottom: 6 },
})
