import { StyleSheet, useWindowDimensions, View } from 'react-native'
import type { Tone } from '@/theme/colors'
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@/theme/metrics'
import { MIN_REGULAR_WIDTH } from '@/theme/useIsNarrowLayout'
import { useTheme } from '@/theme/useTheme'
import { AppText } from './AppText'
import { Icon, type IconName } from './Icon'
import { TextButton } from './TextButton'

const MAX_INLINE_MESSAGE_LENGTH = 60
const MIN_INLINE_ACTION_WIDTH = 300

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
  const { width, fontScale } = useWindowDimensions()
  // On a small phone, full-size banners would push the screen's content out of view.
  const isCompact = width < MIN_REGULAR_WIDTH
  const areActionsInline =
    width / fontScale >= MIN_INLINE_ACTION_WIDTH &&
    actions.length === 1 &&
    message.length <= MAX_INLINE_MESSAGE_LENGTH

  const buttons = actions.map(action => (
    <TextButton key={action.label} variant="detailStrong" color={tone} {...action} />
  ))

  return (
    <View
      style={[
        styles.banner,
        isCompact && styles.compactBanner,
        { backgroundColor: colors[`${tone}Tint`] },
      ]}>
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <Icon name={icon} size={isCompact ? 18 : 22} color={tone} />
        <View accessible style={[styles.text, isCompact && styles.compactText]}>
          {title !== undefined && <AppText variant="detailStrong">{title}</AppText>}
          <AppText variant={isCompact ? 'caption' : 'detail'}>{message}</AppText>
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
  compactBanner: { marginBottom: SPACE.sm, paddingHorizontal: SPACE.md },
  content: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
  },
  compactContent: { gap: SPACE.sm },
  text: { flex: 1, paddingVertical: SPACE.md },
  compactText: { paddingVertical: SPACE.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.xl,
    marginTop: -SPACE.md,
  },
})
