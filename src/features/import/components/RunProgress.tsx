import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { CenteredScrollView } from '@/components/CenteredScrollView'
import { StatusTile } from '@/components/StatusTile'
import { useAnnouncement } from '@/components/useAnnouncement'
import { formatNumber } from '@/features/formatting/countFormat'
import { formatTitle } from '@/features/formatting/eventFormat'
import type { WriteRun } from '@/store/StoreState'
import { SPACE } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import { ProgressBar } from './ProgressBar'
import { describeRemainingTime, getRunText } from './runText'

const ANNOUNCEMENT_STEP_PERCENTAGE = 25

interface RunProgressProps {
  run: WriteRun
}

export const RunProgress = ({
  run: { kind, progress, calendarTitle, startedAt },
}: RunProgressProps) => {
  const { title, activity } = getRunText(kind)
  const isShort = useIsShortLayout()
  const separator = useIsNarrowLayout() ? '\n' : ' · '
  const hasStarted = progress.totalCount > 0
  const percentage = hasStarted ? (100 * progress.completedCount) / progress.totalCount : 0
  const completedText = formatNumber(progress.completedCount)
  const totalText = hasStarted ? ` of ${formatNumber(progress.totalCount)}` : ''
  const remainingTime = describeRemainingTime(progress, Date.now() - startedAt)

  const announcedPercentage =
    Math.floor(percentage / ANNOUNCEMENT_STEP_PERCENTAGE) * ANNOUNCEMENT_STEP_PERCENTAGE
  useAnnouncement(`${title}, ${announcedPercentage}%`)

  return (
    <CenteredScrollView>
      <View style={styles.content}>
        {!isShort && <StatusTile icon={kind === 'undo' ? 'undo' : 'calendar-import'} />}
        <AppText variant="counter" align="center" style={styles.counter}>
          {completedText}
          <AppText variant="counterTotal" color="secondaryText" align="center">
            {totalText}
          </AppText>
        </AppText>
        <ProgressBar label={title} percentage={percentage} valueText={completedText + totalText} />
        <View style={styles.details}>
          <AppText variant="bodyStrong" align="center" numberOfLines={1}>
            {hasStarted ? formatTitle(progress.currentTitle) : 'Getting ready…'}
          </AppText>
          <AppText variant="detail" color="secondaryText" align="center">
            {activity} {calendarTitle}
            {remainingTime !== null && separator + remainingTime}
          </AppText>
        </View>
      </View>
    </CenteredScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACE.lg },
  counter: { fontVariant: ['tabular-nums'] },
  // Reserves a second detail line, so the bar stays still when the estimate appears.
  details: { minHeight: 70, gap: SPACE.sm },
})
