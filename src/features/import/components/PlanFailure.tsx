import { Button } from '@/components/Button'
import { StatusView } from '@/components/StatusView'
import { useAppStore } from '@/store/StoreProvider'

interface PlanFailureProps {
  onRetry: () => void
  onChangeCalendar: () => void
}

export const PlanFailure = ({ onRetry, onChangeCalendar }: PlanFailureProps) => {
  const hasCalendarList = useAppStore(state => state.calendarStatus === 'ready')
  const targetCalendar = useAppStore(({ calendars, session }) =>
    calendars.find(({ id }) => id === session?.targetCalendarId),
  )

  if (hasCalendarList && !targetCalendar?.isWritable) {
    const cause = targetCalendar
      ? `Events can no longer be added to ${targetCalendar.title}.`
      : 'The calendar you chose is no longer on this phone.'
    return (
      <StatusView
        icon={targetCalendar ? 'calendar-lock-outline' : 'calendar-alert'}
        tone="warning"
        title={targetCalendar ? 'That calendar is now read-only' : 'That calendar is gone'}
        message={`${cause} The events you picked are still selected.`}>
        <Button label="Choose another calendar" onPress={onChangeCalendar} />
      </StatusView>
    )
  }

  return (
    <StatusView
      icon="calendar-alert"
      tone="error"
      title="Your calendar could not be checked"
      message="Calsift looks for duplicates before it writes anything. Check that it still has calendar access, then try again.">
      <Button label="Try again" onPress={onRetry} />
      <Button label="Choose another calendar" variant="secondary" onPress={onChangeCalendar} />
    </StatusView>
  )
}
