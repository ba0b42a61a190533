import { useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ColorDot } from '@/components/ColorDot'
import { GroupedList, groupIntoSections } from '@/components/GroupedList'
import { GroupedRow, type RowPosition } from '@/components/GroupedRow'
import { Icon } from '@/components/Icon'
import { Button } from '@/components/Button'
import { StatusView } from '@/components/StatusView'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'
import type { DeviceCalendar } from '@/types/device'

interface CalendarListProps {
  onChoose: (calendarId: string) => void
  onCreate: () => void
}

export const CalendarList = ({ onChoose, onCreate }: CalendarListProps) => {
  const calendars = useAppStore(state => state.calendars)
  const lastUsedId = useAppStore(state => state.session?.schedule?.calendarId)
  const sections = useMemo(() => {
    const writableCalendars = calendars.filter(calendar => calendar.isWritable)
    return groupIntoSections(writableCalendars, calendar => calendar.source || 'On this phone')
  }, [calendars])

  if (sections.length === 0) {
    return (
      <StatusView
        icon="calendar-plus"
        title="No calendar to add to"
        message="This phone has no calendar that accepts new events. Create one to continue.">
        <Button label="New calendar" icon="plus-circle-outline" onPress={onCreate} />
      </StatusView>
    )
  }

  const renderRow = (calendar: DeviceCalendar, position: RowPosition) => (
    <GroupedRow hasChevron style={styles.row} onPress={() => onChoose(calendar.id)} {...position}>
      <ColorDot color={calendar.color} />
      <View style={styles.text}>
        <AppText numberOfLines={2}>{calendar.title}</AppText>
        {calendar.id === lastUsedId && (
          <AppText variant="caption" color="secondaryText">
            Last used for this schedule
          </AppText>
        )}
      </View>
    </GroupedRow>
  )

  const footer = (
    <View style={styles.footer}>
      <GroupedRow isFirst isLast style={styles.row} onPress={onCreate}>
        <Icon name="plus-circle-outline" size={22} color="accent" />
        <AppText color="accent" style={styles.text}>
          New calendar
        </AppText>
      </GroupedRow>
      {calendars.some(calendar => !calendar.isWritable) && (
        <AppText variant="caption" color="secondaryText" style={styles.note}>
          Read-only calendars are not shown.
        </AppText>
      )}
    </View>
  )

  return (
    <GroupedList
      sections={sections}
      renderRow={renderRow}
      header={<View style={styles.header} />}
      footer={footer}
    />
  )
}

const styles = StyleSheet.create({
  header: { height: SPACE.sm },
  row: { minHeight: 52 },
  text: { flex: 1 },
  footer: { marginTop: SPACE.md },
  note: { marginHorizontal: TEXT_MARGIN },
})
