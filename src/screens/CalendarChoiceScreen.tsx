import { Button } from '@/components/Button'
import { ScreenContainer } from '@/components/ScreenContainer'
import { StatusView } from '@/components/StatusView'
import { CalendarList } from '@/features/import/components/CalendarList'
import { useCalendarStatus } from '@/features/import/hooks/useCalendarStatus'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore, useServices } from '@/store/StoreProvider'

export const CalendarChoiceScreen = ({ navigation }: ScreenProps<'CalendarChoice'>) => {
  const { system } = useServices()
  const status = useCalendarStatus()
  const loadCalendars = useAppStore(state => state.loadCalendars)
  const setTargetCalendar = useAppStore(state => state.setTargetCalendar)

  const handleChoose = (calendarId: string) => {
    // A second tap during the transition would discard the plan that Summary has built.
    if (!navigation.isFocused()) return
    setTargetCalendar(calendarId)
    navigation.navigate('Summary')
  }

  return (
    <ScreenContainer>
      {status === 'loading' && <StatusView icon="spinner" title="Finding your calendars" />}
      {status === 'denied' && (
        <StatusView
          icon="calendar-lock-outline"
          title="Allow calendar access"
          message="Calsift needs full access to list your calendars, find duplicates and undo an import. Nothing leaves this phone.">
          <Button label="Open Settings" onPress={system.openSettings} />
        </StatusView>
      )}
      {status === 'failed' && (
        <StatusView
          icon="calendar-alert"
          tone="error"
          title="Your calendars could not be read"
          message="Nothing has been written, and the events you picked are still selected.">
          <Button label="Try again" onPress={() => loadCalendars({ shouldPrompt: true })} />
        </StatusView>
      )}
      {status === 'ready' && (
        <CalendarList onChoose={handleChoose} onCreate={() => navigation.navigate('NewCalendar')} />
      )}
    </ScreenContainer>
  )
}
