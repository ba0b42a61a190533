import { memo } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'
import { TextButton } from '@/components/TextButton'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE } from '@/theme/metrics'
import type { PreviewEntry } from '../previewEntry'
import { describeSelection, listSelectAllIds, listSelectedFlaggedIds } from '../selection'

interface SelectionFooterProps {
  /** The rows on which "Select all" and "Select none" act. */
  entries: PreviewEntry[]
  onNext: () => void
}

export const SelectionFooter = memo(({ entries, onNext }: SelectionFooterProps) => {
  const events = useAppStore(state => state.session?.events) ?? []
  const setSelected = useAppStore(state => state.setSelected)
  const flaggedIds = listSelectedFlaggedIds(events)
  const selection = describeSelection(events)

  const handleSelectAll = () => setSelected(listSelectAllIds(entries), true)
  const handleSelectNone = () => {
    const eventIds = entries.map(entry => entry.event.id)
    setSelected(eventIds, false)
  }

  return (
    <Footer>
      {/* With large text the buttons scroll: on three lines they would hide the list. */}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.buttons}>
        <TextButton label="Select all" disabled={entries.length === 0} onPress={handleSelectAll} />
        <TextButton
          label="Select none"
          disabled={entries.length === 0}
          onPress={handleSelectNone}
        />
        <TextButton
          label="Deselect flagged"
          disabled={flaggedIds.length === 0}
          onPress={() => setSelected(flaggedIds, false)}
        />
      </ScrollView>
      <Button
        label={selection ? `Next · ${selection}` : 'Next'}
        disabled={!events.some(event => event.selected)}
        onPress={onNext}
      />
    </Footer>
  )
})

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
  buttons: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
})
