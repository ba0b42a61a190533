import { useCallback, useLayoutEffect, useState } from 'react'
import { Keyboard } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ScreenContainer } from '@/components/ScreenContainer'
import { ListView } from '@/features/preview/components/ListView'
import { MonthView } from '@/features/preview/components/MonthView'
import { NoReadableEvents } from '@/features/preview/components/NoReadableEvents'
import { SelectionFooter } from '@/features/preview/components/SelectionFooter'
import { usePreviewList } from '@/features/preview/hooks/usePreviewList'
import { isSeries } from '@/features/recurrence/isSeries'
import type { ScreenProps } from '@/navigation/routes'
import { useAppStore } from '@/store/StoreProvider'

const NO_EVENTS: never[] = []
/** Fewer single events are all visible in the list at once. */
const MIN_MONTH_VIEW_EVENT_COUNT = 4

export const PreviewScreen = ({ navigation }: ScreenProps<'Preview'>) => {
  const fileName = useAppStore(state => state.session?.fileName)
  const events = useAppStore(state => state.session?.defaultEvents ?? NO_EVENTS)
  const droppedEvents = useAppStore(state => state.session?.droppedEvents ?? NO_EVENTS)
  const list = usePreviewList(events)
  const [showsMonth, setShowsMonth] = useState(false)
  const hasMonthView = events.length >= MIN_MONTH_VIEW_EVENT_COUNT || events.some(isSeries)

  useLayoutEffect(() => {
    const renderViewToggle = () => (
      <IconButton
        icon={showsMonth ? 'format-list-bulleted' : 'calendar-month-outline'}
        label={showsMonth ? 'List view' : 'Month view'}
        onPress={() => setShowsMonth(!showsMonth)}
      />
    )
    navigation.setOptions({
      title: fileName ?? '',
      headerRight: hasMonthView ? renderViewToggle : undefined,
    })
  }, [fileName, hasMonthView, navigation, showsMonth])

  const handleOpenEvent = useCallback(
    (eventId: string) => {
      Keyboard.dismiss()
      navigation.navigate('EventDetail', { eventId })
    },
    [navigation],
  )
  const handleNext = useCallback(() => {
    Keyboard.dismiss()
    navigation.navigate('CalendarChoice')
  }, [navigation])

  if (events.length === 0) {
    // Without dropped events the session has been closed or replaced, and this route is leaving.
    if (droppedEvents.length === 0) return <ScreenContainer />
    return <NoReadableEvents droppedEvents={droppedEvents} />
  }

  // The month view has no search or filter, so it shows the whole file.
  const shownEntries = showsMonth ? list.entries : list.visibleEntries
  return (
    <ScreenContainer footer={<SelectionFooter entries={shownEntries} onNext={handleNext} />}>
      {showsMonth ? (
        <MonthView events={events} list={list} onOpenEvent={handleOpenEvent} />
      ) : (
        <ListView
          events={events}
          droppedEvents={droppedEvents}
          list={list}
          onOpenEvent={handleOpenEvent}
        />
      )}
    </ScreenContainer>
  )
}
