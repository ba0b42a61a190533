// The part of react-native-calendar-events that the gateway uses, with the changes in patches/.

import type { AuthorizationStatus, CalendarOptions, Options } from 'react-native-calendar-events'

/** A UTC instant, `YYYY-MM-DDTHH:mm:ss.SSSZ`. */
export type NativeDate = string

export interface NativeCalendar {
  id: string
  title: string | null
  color: string
  source: string | null
  allowsModifications: boolean
}

/** The arguments of the EKRecurrenceRule initialiser. */
export interface IosRecurrenceRule {
  frequency: string
  interval: number
  /** COUNT. */
  occurrence?: number
  /** UNTIL. */
  endDate?: NativeDate
  /** `dayOfTheWeek` is 1 for Sunday. `weekNumber` is the BYDAY ordinal, or 0 without one. */
  daysOfWeek?: { dayOfTheWeek: number; weekNumber: number }[]
  daysOfTheMonth?: number[]
  monthsOfTheYear?: number[]
  weeksOfTheYear?: number[]
  daysOfTheYear?: number[]
  setPositions?: number[]
}

/** An omitted key keeps the stored value. iOS must never receive null. */
export interface NativeEventDetails {
  id?: string
  calendarId?: string
  startDate?: NativeDate
  endDate?: NativeDate
  allDay?: boolean
  timeZone?: string
  location?: string
  /** `date` is in minutes: before the start on Android, after it on iOS. */
  alarms?: { date: number }[]

  // Android
  description?: string
  endTimeZone?: string
  rrule?: string | null
  exdate?: string | null
  duration?: string | null

  // iOS
  notes?: string
  url?: string
  /** An empty object removes the rule. */
  recurrenceRule?: Partial<IosRecurrenceRule>
}

export interface NativeAttendee {
  email: string | null
  /** Android: the value of `ATTENDEE_RELATIONSHIP`. */
  relationship?: string | null
  /** iOS: the participant is the current user or the event's organizer. */
  isOwner?: boolean
}

/** An event from `findEventById`, or one of its instances from `fetchAllEvents`. */
export interface NativeEvent {
  id: string
  calendar?: NativeCalendar | null
  title: string | null
  startDate: NativeDate
  /** Empty for an Android event that has a duration instead. */
  endDate: NativeDate
  allDay: boolean
  timeZone: string | null
  location: string | null
  availability: string
  alarms: { date?: NativeDate }[]
  attendees: NativeAttendee[]
  /** The frequency of a series; otherwise empty or absent. */
  recurrence?: string

  // Android
  description?: string | null
  rrule?: string | null
  exdate?: string | null
  duration?: string | null
  /** Original starts, in epoch milliseconds, of the occurrences that the user edited. */
  editedInstanceTimes?: number[]
  /** For an edited occurrence, the id of its series. */
  originalId?: string

  // iOS
  notes?: string
  url?: string
  recurrenceRule?: IosRecurrenceRule
  /** The event is an edited occurrence. */
  isDetached?: boolean
  /** The same for all occurrences of a series, apart from a `/RID=` suffix on an edited one. */
  externalId?: string
}

export interface NativeCalendarModule {
  checkPermissions: () => Promise<AuthorizationStatus>
  requestPermissions: () => Promise<AuthorizationStatus>
  findCalendars: () => Promise<NativeCalendar[]>
  saveCalendar: (options: CalendarOptions) => Promise<string>
  findEventById: (id: string) => Promise<NativeEvent | null>
  /** An empty `calendarIds` selects all calendars. */
  fetchAllEvents: (
    start: NativeDate,
    end: NativeDate,
    calendarIds: string[],
  ) => Promise<NativeEvent[]>
  saveEvent: (title: string, details: NativeEventDetails) => Promise<string>
  removeEvent: (id: string, options: Options) => Promise<boolean>
}
