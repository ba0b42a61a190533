import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/theme/metrics'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import { ContentColumn } from './ContentColumn'

interface FooterProps {
  /** One optional sentence above the actions. A short layout omits it. */
  hint?: string
  children: ReactNode
}

export const Footer = ({ hint, children }: FooterProps) => {
  const { colors } = useTheme()
  const isShort = useIsShortLayout()
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACE.xs, SPACE.md)

  return (
    <View
      style={[
        styles.footer,
        { backgroundColor: colors.surface, borderColor: colors.separator, paddingBottom },
      ]}>
      <ContentColumn>
        <View style={styles.content}>
          {hint !== undefined && !isShort && (
            <AppText variant="caption" color="secondaryText" align="center">
              {hint}
            </AppText>
          )}
          {children}
        </View>
      </ContentColumn>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.md, borderTopWidth: StyleSheet.hairlineWidth },
  content: { gap: 10, paddingHorizontal: SPACE.lg },
})
