import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { Footer } from '@/components/Footer'

/** In a lower window, two stacked buttons would leave too little of the list visible. */
const MIN_STACKED_WINDOW_HEIGHT = 600
const MIN_SIDE_BY_SIDE_WIDTH = 320

interface ResultFooterProps {
  onDone: () => void
  onViewInHistory: () => void
}

export const ResultFooter = ({ onDone, onViewInHistory }: ResultFooterProps) => {
  const { width, height, fontScale } = useWindowDimensions()
  const isSideBySide =
    height < MIN_STACKED_WINDOW_HEIGHT && width / fontScale >= MIN_SIDE_BY_SIDE_WIDTH

  return (
    <Footer>
      <View style={[styles.buttons, isSideBySide && styles.row]}>
        <View style={isSideBySide && styles.cell}>
          <Button label="Done" onPress={onDone} />
        </View>
        <View style={isSideBySide && styles.cell}>
          <Button label="View in history" variant="secondary" onPress={onViewInHistory} />
        </View>
      </View>
    </Footer>
  )
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: 'row-reverse' },
  cell: { flexGrow: 1 },
})
