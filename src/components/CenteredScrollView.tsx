import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { useScrollPadding } from './useScrollPadding'

interface CenteredScrollViewProps {
  children: ReactNode
}

/** Holds its content slightly above the centre, and scrolls when the content does not fit. */
export const CenteredScrollView = ({ children }: CenteredScrollViewProps) => (
  <ScrollView
    alwaysBounceVertical={false}
    keyboardDismissMode="on-drag"
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={[styles.container, useScrollPadding()]}>
    <View style={styles.topSpacer} />
    <View style={styles.content}>{children}</View>
    <View style={styles.bottomSpacer} />
  </ScrollView>
)

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', paddingTop: SPACE.lg },
  content: { width: '84%', maxWidth: 380, gap: SPACE.xl },
  topSpacer: { flexGrow: 2 },
  bottomSpacer: { flexGrow: 3 },
})
