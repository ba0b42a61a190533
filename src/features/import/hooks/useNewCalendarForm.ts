import { useCallback, useState } from 'react'
import { useExclusiveTask } from '@/components/useExclusiveTask'
import { useAppStore } from '@/store/StoreProvider'
import type { StoreState } from '@/store/StoreState'
import { CALENDAR_COLORS } from '@/theme/calendarColors'

const FILE_EXTENSION = /\.[a-z]+$/i

const selectSuggestedName = ({ session }: StoreState) =>
  session?.calendarName ?? session?.fileName.replace(FILE_EXTENSION, '') ?? ''

export const useNewCalendarForm = () => {
  const suggestedName = useAppStore(selectSuggestedName)
  const createCalendar = useAppStore(state => state.createCalendar)
  const [name, setName] = useState(suggestedName)
  const [color, setColor] = useState<string>(CALENDAR_COLORS[0].value)
  const [result, setResult] = useState<'invalid' | 'failed' | 'created' | null>(null)
  const { isPending, runTask } = useExclusiveTask()
  const title = name.trim()

  const submitForm = useCallback(
    () =>
      runTask(async () => {
        if (title === '') return setResult('invalid')
        setResult(null)
        setResult((await createCalendar({ title, color })) ? 'created' : 'failed')
      }),
    [color, createCalendar, runTask, title],
  )

  return {
    name,
    color,
    nameError: result === 'invalid' && title === '' ? 'Enter a name for the calendar.' : null,
    hasUnsavedName: title !== '' && name !== suggestedName && result !== 'created',
    hasFailed: result === 'failed',
    isCreated: result === 'created',
    isPending,
    setName,
    setColor,
    submitForm,
  }
}
