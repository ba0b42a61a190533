export const EVENT_ID_PREFIX = 'event/'

export const getEventIdKey = (eventKey: string) => `${EVENT_ID_PREFIX}${eventKey}`

/** Starts every key that belongs to the record. */
export const getRecordPrefix = (recordId: string) => `record/${recordId}/`

export const getRecordKey = (
  recordId: string,
  name: 'header' | 'items' | 'deselected' | 'index' | `link/${number}`,
) => `${getRecordPrefix(recordId)}${name}`
