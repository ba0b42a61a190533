import { useEffect, useState } from 'react'
import { useServices } from '@/store/StoreProvider'
import type { LoadStatus } from '@/store/StoreState'
import type { EventOutcome, ImportRecord } from '@/types/history'
import { listOutcomes } from '../listOutcomes'

interface OutcomeState {
  status: LoadStatus
  outcomes: EventOutcome[]
}

const LOADING_STATE: OutcomeState = { status: 'loading', outcomes: [] }
const FAILED_STATE: OutcomeState = { status: 'failed', outcomes: [] }

/** Loads the record's outcomes, and loads them again when a run replaces `record`. */
export const useRecordOutcomes = (record: ImportRecord) => {
  const { history } = useServices()
  const [state, setState] = useState(LOADING_STATE)
  const [reloadCount, setReloadCount] = useState(0)

  useEffect(() => {
    let isCurrent = true
    history
      .readRecordContent(record.id)
      .then((content): OutcomeState => ({ status: 'ready', outcomes: listOutcomes(content) }))
      .catch(() => FAILED_STATE)
      .then(nextState => {
        if (isCurrent) setState(nextState)
      })
    return () => {
      isCurrent = false
    }
  }, [history, record, reloadCount])

  const reloadOutcomes = () => {
    setState(LOADING_STATE)
    setReloadCount(count => count + 1)
  }

  return { ...state, reloadOutcomes }
}
