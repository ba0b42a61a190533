import type { NativeAttendee, NativeEvent } from './NativeCalendarModule'

/** `CalendarContract.Attendees.RELATIONSHIP_ORGANIZER`, which the library returns as a string. */
const ORGANIZER_RELATIONSHIP = '2'

/** On Android, `accountName` is the address of the calendar's account. */
const isOwner = (attendee: NativeAttendee, accountName: string | null | undefined) =>
  attendee.isOwner === true ||
  attendee.relationship === ORGANIZER_RELATIONSHIP ||
  (!!accountName && attendee.email?.toLowerCase() === accountName.toLowerCase())

/** An account can list its owner as an attendee without any action by the user. */
export const hasGuests = ({ attendees, calendar }: NativeEvent): boolean =>
  attendees.some(attendee => !isOwner(attendee, calendar?.source))
