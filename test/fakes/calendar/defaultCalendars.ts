import type { DeviceCalendar } from '@/types/device'

export const FAMILY_CALENDAR: DeviceCalendar = {
  id: '1',
  title: 'Family',
  color: '#34A853',
  source: 'iCloud',
  isWritable: true,
}

export const PERSONAL_CALENDAR: DeviceCalendar = {
  id: '2',
  title: 'Personal',
  color: '#1E88E5',
  source: 'iCloud',
  isWritable: true,
}

export const WORK_CALENDAR: DeviceCalendar = {
  id: '3',
  title: 'Work',
  color: '#F4801F',
  source: 'work@example.com',
  isWritable: true,
}

export const HOLIDAYS_CALENDAR: DeviceCalendar = {
  id: '4',
  title: 'Holidays',
  color: '#8E5BD9',
  source: 'Subscribed Calendars',
  isWritable: false,
}

export const DEFAULT_CALENDARS = [
  FAMILY_CALENDAR,
  PERSONAL_CALENDAR,
  WORK_CALENDAR,
  HOLIDAYS_CALENDAR,
]
