import { StyleSheet, View } from 'react-native'
import { Calendar, type CalendarProps } from 'react-native-calendars'
import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { useAnnouncement } from '@/components/useAnnouncement'
import { formatCount } from '@/features/formatting/countFormat'
import { formatMonth } from '@/features/formatting/dateFormat'
import { DAY_MS, parseIsoDate } from '@/features/timeZone/isoDate'
import type { ThemeColors } from '@/theme/colors'
import { SPACE } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { useTheme } from '@/theme/useTheme'
import { getFirstWeekday } from '../firstWeekday'
import type { EntriesByDay } from '../monthEntries'
import { DayCell, MAX_GRID_FONT_SCALE } from './DayCell'
import { getEventTone } from './eventBadges'

const MAX_DOT_COUNT = 5
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }

const REFERENCE_SUNDAY = parseIsoDate('2023-01-01')
const weekdayFormat = new Intl.DateTimeFormat(undefined, { weekday: 'narrow', timeZone: 'UTC' })
const FIRST_WEEKDAY = getFirstWeekday(weekdayFormat.resolvedOptions().locale)
const WEEKDAY_INITIALS = Array.from({ length: 7 }, (_, index) =>
  weekdayFormat.format(REFERENCE_SUNDAY + (FIRST_WEEKDAY + index) * DAY_MS),
)

const WeekdayRow = () => (
  <View aria-hidden style={styles.weekdays}>
    {WEEKDAY_INITIALS.map((initial, index) => (
      <AppText
        key={index}
        variant="badge"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={styles.fill}>
        {initial}
      </AppText>
    ))}
  </View>
)

const buildMarkedDates = (entriesByDay: EntriesByDay, selectedDay: string, colors: ThemeColors) => {
  const markedDates: CalendarProps['markedDates'] = { [selectedDay]: { selected: true } }
  for (const [day, entries] of entriesByDay) {
    const tones = entries.slice(0, MAX_DOT_COUNT).map(entry => getEventTone(entry.event))
    markedDates[day] = {
      selected: day === selectedDay,
      dots: tones.map(tone => ({ color: colors[tone] })),
      accessibilityLabel: formatCount(entries.length, 'event'),
    }
  }
  return markedDates
}

interface MonthCardProps {
  monthStart: string
  /** Null while the month is being expanded. */
  entriesByDay: EntriesByDay | null
  selectedDay: string
  onSelectDay: (day: string) => void
  onShiftMonth: (monthOffset: number) => void
}

export const MonthCard = ({
  monthStart,
  entriesByDay,
  selectedDay,
  onSelectDay,
  onShiftMonth,
}: MonthCardProps) => {
  const { colors } = useTheme()
  const isNarrow = useIsNarrowLayout()
  const title = formatMonth(monthStart)
  useAnnouncement(title)

  return (
    <Card style={[styles.card, isNarrow && styles.fullWidthCard]}>
      <View style={styles.header}>
        <AppText role="heading" variant="subheading" style={styles.fill}>
          {title}
        </AppText>
        <IconButton icon="chevron-left" label="Previous month" onPress={() => onShiftMonth(-1)} />
        <IconButton icon="chevron-right" label="Following month" onPress={() => onShiftMonth(1)} />
      </View>
      <Calendar
        key={monthStart}
        current={monthStart}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        markedDates={entriesByDay ? buildMarkedDates(entriesByDay, selectedDay, colors) : {}}
        theme={CALENDAR_THEME}
        onDayPress={date => onSelectDay(date.dateString)}
      />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.xs, paddingHorizontal: 0, paddingVertical: SPACE.xs },
  // Seven 44-point targets need the whole width of a small phone.
  fullWidthCard: { marginHorizontal: 0, borderRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACE.lg,
    paddingEnd: SPACE.sm,
  },
  weekdays: { flexDirection: 'row', paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  fill: { flex: 1 },
})
