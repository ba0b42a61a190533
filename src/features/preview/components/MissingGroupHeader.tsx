import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { SectionHeader } from '@/components/SectionHeader'
import { TextButton } from '@/components/TextButton'
import { selectEvent } from '@/store/selectors'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'

interface MissingGroupHeaderProps {
  eventIds: string[]
}

export const MissingGroupHeader = ({ eventIds }: MissingGroupHeaderProps) => {
  const setSelected = useAppStore(state => state.setSelected)
  const removesAll = useAppStore(state => eventIds.every(id => selectEvent(state, id)?.selected))

  return (
    <View>
      <SectionHeader
        title="No longer in the file"
        action={
          <TextButton
            label={removesAll ? 'Keep all' : 'Remove all'}
            color={removesAll ? 'accent' : 'error'}
            onPress={() => setSelected(eventIds, !removesAll)}
          />
        }
      />
      <AppText variant="caption" color="secondaryText" style={styles.explanation}>
        Select any to remove from your calendar.
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  explanation: {
    marginHorizontal: TEXT_MARGIN,
    marginTop: -SPACE.md,
    marginBottom: SPACE.sm,
    pointerEvents: 'none',
  },
})
