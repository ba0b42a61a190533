import { getNextChange, listItemIndexes } from '@/features/history/linkState'
import type { ImportedEventLink, WriteError } from '@/types/history'
import { LinkError } from './runErrors'

const listCopyKeys = (link: ImportedEventLink) =>
  listItemIndexes(link).map(itemIndex => `${itemIndex}/${link.calendarId}`)

/**
 * An occurrence moves between a series and a single event in two writes: a removal, then an
 * addition. After a failed removal, the addition would double it.
 */
export const createDependencyGuard = () => {
  const errorByCopyKey = new Map<string, WriteError>()

  return {
    addFailedLink: (link: ImportedEventLink) => {
      const { before, after } = getNextChange(link)
      const isRemoval = before !== null && (after === null || before.rrule !== null)
      if (!isRemoval || link.error === null || link.error === 'missing') return
      for (const key of listCopyKeys(link)) errorByCopyKey.set(key, link.error)
    },

    /** Throws the error of the failed removal on which `link` depends. */
    checkLink: (link: ImportedEventLink) => {
      if (errorByCopyKey.size === 0) return
      const { before, after } = getNextChange(link)
      const isAddition = after !== null && (before === null || after.rrule !== null)
      if (!isAddition) return
      for (const key of listCopyKeys(link)) {
        const error = errorByCopyKey.get(key)
        if (error) throw new LinkError(error, `index ${link.index} depends on a failed link`)
      }
    },
  }
}
