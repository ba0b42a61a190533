import { StyleSheet, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { RADIUS, SPACE } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { TextButton } from './TextButton'

const MAX_INLINE_MESSAGE_LENGTH = 60

export interface NoticeAction {
  label: string
  onPress: () => void
}

interface NoticeBannerProps {
  title?: string
  message: string
  tone?: Tone
  icon?: IconName
  actions?: NoticeAction[]
}

export const NoticeBanner = ({
  title,
  message,
  tone = 'warning',
  icon = 'alert',
  actions = [],
}: NoticeBannerProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsNarrowLayout()
  const areActionsInline =
    !isNarrow && actions.length === 1 && message.length <= MAX_INLINE_MESSAGE_LENGTH

  const buttons = actions.map(action => (
    <TextButton key={action.label} variant="detailStrong" color={tone} {...action} />
  ))

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={styles.content}>
        <Icon name={icon} size={22} color={tone} />
        <View accessible style={styles.text}>
          {title !== undefined && <AppText variant="detailStrong">{title}</AppText>}
          <AppText variant="detail">{message}</AppText>
        </View>
        {areActionsInline && buttons}
      </View>
      {!areActionsInline && buttons.length > 0 && <View style={styles.actions}>{buttons}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACE.lg,
    marginBottom: SPACE.md,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  text: { flex: 1, paddingVertical: SPACE.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.xl,
    marginTop: -SPACE.md,
  },
})
