import type { SnapshotField } from '@/types/snapshot'

export const FIELD_LABELS: Record<SnapshotField, string> = {
  title: 'Title',
  time: 'Time',
  location: 'Location',
  notes: 'Notes',
  url: 'Link',
  rrule: 'Repeat',
  exDates: 'Exceptions',
  alarms: 'Reminders',
}

export const formatTitle = (title: string): string => title.trim() || 'No title'
