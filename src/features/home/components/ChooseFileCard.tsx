import { StyleSheet } from 'react-native'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { useAppStore } from '@/store/StoreProvider'
import { SPACE } from '@/theme/metrics'
import { useIsNarrowLayout } from '@/theme/useIsNarrowLayout'
import { useIsShortLayout } from '@/theme/useIsShortLayout'
import { PreviewIllustration } from './PreviewIllustration'

export const ChooseFileCard = () => {
  const chooseFile = useAppStore(state => state.chooseFile)
  const isNarrow = useIsNarrowLayout()
  const isShort = useIsShortLayout()

  return (
    <Card style={styles.card}>
      {!isShort && <PreviewIllustration rowCount={isNarrow ? 2 : 3} />}
      <AppText variant={isNarrow ? 'bodyStrong' : 'subheading'}>
        Add only the events you want
      </AppText>
      <AppText variant="detail" color="secondaryText" style={styles.message}>
        See what is in a calendar file before anything reaches your calendar.
      </AppText>
      <Button label="Choose a file" icon="file-plus-outline" onPress={chooseFile} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACE.xs },
  message: { marginTop: SPACE.xs, marginBottom: SPACE.lg },
})
