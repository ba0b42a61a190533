import type { ParsedEvent } from '@/types/event'
import type { StoreState } from './StoreState'

export const selectEvent = ({ session }: StoreState, eventId: string): ParsedEvent | undefined => {
  const index = session?.eventIndexById.get(eventId)
  return index === undefined ? undefined : session?.events[index]
}

export const selectIsWriting = ({ run }: StoreState): boolean =>
  run?.status === 'running' || run?.status === 'cancelling'
