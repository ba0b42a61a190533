import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'
import { GroupedList } from '@/components/GroupedList'
import { ScreenContainer } from '@/components/ScreenContainer'
import { StatusMessage } from '@/components/StatusMessage'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE } from '@/theme/metrics'
import type { DroppedEvent } from '@/types/event'
import { DroppedEventRow } from './DroppedEventRow'

interface NoReadableEventsProps {
  droppedEvents: DroppedEvent[]
}

/** Preview of a file in which the parser dropped every event. */
export const NoReadableEvents = ({ droppedEvents }: NoReadableEventsProps) => {
  const chooseFile = useAppStore(state => state.chooseFile)

  return (
    <ScreenContainer
      footer={
        <Footer>
          <Button label="Choose another file" onPress={chooseFile} />
        </Footer>
      }>
      <GroupedList
        header={
          <View style={styles.message}>
            <StatusMessage
              icon="file-alert-outline"
              tone="warning"
              title="Nothing to import"
              message="No event in this file could be read. Ask the sender to export it again."
            />
          </View>
        }
        sections={[{ title: 'Could not be read', items: droppedEvents }]}
        renderRow={(event, position) => <DroppedEventRow event={event} {...position} />}
      />
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACE.xxl, paddingVertical: SPACE.xl },
})
