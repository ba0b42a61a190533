import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACE } from '@/theme/metrics'
import { AppText } from './AppText'

interface RowTextProps {
  title: string
  detail: string
  caption?: string
  /** Shown on its own line, below the text. */
  badge?: ReactNode
}

/** The text column of a `GroupedRow`. */
export const RowText = ({ title, detail, caption, badge }: RowTextProps) => (
  <View style={styles.column}>
    <AppText variant="bodyStrong" numberOfLines={2}>
      {title}
    </AppText>
    <AppText variant="detail" color="secondaryText">
      {detail}
    </AppText>
    {caption !== undefined && (
      <AppText variant="caption" color="secondaryText" numberOfLines={2}>
        {caption}
      </AppText>
    )}
    {badge ? <View style={styles.badge}>{badge}</View> : null}
  </View>
)

const styles = StyleSheet.create({
  column: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: SPACE.xs },
})
