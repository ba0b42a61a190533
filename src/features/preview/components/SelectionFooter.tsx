import { memo } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'
import { TextButton } from '@/components/TextButton'
import { useAppStore } from '@/store/StoreProvider'
import { MAX_CONTENT_WIDTH, SPACE } from '@/theme/metrics'
import type { PreviewEntry } from '../previewEntry'
import { describeSelection, listSelectAllIds, listSelectedFlaggedIds } from '../selection'

/** With less width per unit of text size, the counts would wrap and the footer would hide the list. */
const MIN_COUNTED_LABEL_WIDTH = 300

interface SelectionFooterProps {
  /** The rows on which "Select all" and "Select none" act. */
  entries: PreviewEntry[]
  onNext: () => void
}

export const SelectionFooter = memo(({ entries, onNext }: SelectionFooterProps) => {
  const events = useAppStore(state => state.session?.events) ?? []
  const setSelected = useAppStore(state => state.setSelected)
  const { width, fontScale } = useWindowDimensions()
  const fitsOneLine = width / fontScale >= MAX_CONTENT_WIDTH
  const hasFlaggedEvents = events.some(event => event.warnings.length > 0)
  const flaggedIds = listSelectedFlaggedIds(events)
  const selection = width / fontScale >= MIN_COUNTED_LABEL_WIDTH ? describeSelection(events) : null

  const handleSelectAll = () => setSelected(listSelectAllIds(entries), true)
  const handleSelectNone = () => {
    const eventIds = entries.map(entry => entry.event.id)
    setSelected(eventIds, false)
  }

  return (
    <Footer>
      <View style={[styles.content, fitsOneLine && styles.oneLine]}>
        {/* With large text the buttons scroll: on three lines they would hide the list. */}
        <ScrollView
          horizontal
          alwaysBounceHorizontal={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={[styles.buttons, fitsOneLine && styles.oneLineButtons]}>
          <TextButton
            label="Select all"
            disabled={entries.length === 0}
            onPress={handleSelectAll}
          />
          <TextButton
            label="Select none"
            disabled={entries.length === 0}
            onPress={handleSelectNone}
          />
          {hasFlaggedEvents && (
            <TextButton
              label="Deselect flagged"
              disabled={flaggedIds.length === 0}
              onPress={() => setSelected(flaggedIds, false)}
            />
          )}
        </ScrollView>
        <View style={styles.next}>
          <Button
            label={selection ? `Next · ${selection}` : 'Next'}
            disabled={!events.some(event => event.selected)}
            onPress={onNext}
          />
        </View>
      </View>
    </Footer>
  )
})

const styles = StyleSheet.create({
  content: { rowGap: 10, columnGap: SPACE.xl },
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  oneLineButtons: { gap: SPACE.xl },
  next: { flexGrow: 1, flexShrink: 1 },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginVertical: -SPACE.sm },
  buttons: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
})
