import { createRecordContent } from '@test/factories/history'
import { createFakeHistoryStore } from '@test/fakes/history/createFakeHistoryStore'
import { renderApp } from './renderApp'

/** Launches the app on a history that already holds `records`. */
export const renderWithHistory = async records => {
  const history = createFakeHistoryStore()
  for (const record of records) {
    await history.createRecord(record, createRecordContent({ links: [] }))
  }
  return renderApp({ history })
}
