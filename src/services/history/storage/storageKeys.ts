export const EVENT_STATE_PREFIX = 'event/'
export const OWNER_PREFIX = 'owner/'

export const getEventStateKey = (eventKey: string) => `${EVENT_STATE_PREFIX}${eventKey}`

export const getOwnerKey = (calendarEventId: string) => `${OWNER_PREFIX}${calendarEventId}`

/** Starts every key that belongs to the record. */
export const getRecordPrefix = (recordId: string) => `record/${recordId}/`

export const getRecordKey = (
  recordId: string,
  name:
    'header' | 'items' | 'deselected' | 'index' | 'hashes' | `link/${number}` | `state/${number}`,
) => `${getRecordPrefix(recordId)}${name}`
