import type { NativeEvent } from './NativeCalendarModule'

export const isDetachedInstance = (event: NativeEvent): boolean =>
  Boolean(event.isDetached || event.originalId)

export const isSeriesInstance = (event: NativeEvent): boolean =>
  Boolean(event.recurrence) || isDetachedInstance(event)

const getIosSeriesKey = ({ calendar, externalId }: NativeEvent) =>
  `${calendar?.id}/${externalId?.split('/RID=')[0]}`

/**
 * An edited occurrence has its own id. The returned function gives the id of its series instead: on
 * Android always, and on iOS when `instances` has an unedited occurrence of that series.
 */
export const createEventIdResolver = (instances: NativeEvent[]) => {
  const seriesIdByKey = new Map(
    instances
      .filter(event => event.externalId && event.recurrence && !event.isDetached)
      .map(event => [getIosSeriesKey(event), event.id]),
  )
  return (event: NativeEvent): string =>
    (event.isDetached ? seriesIdByKey.get(getIosSeriesKey(event)) : event.originalId) ?? event.id
}
