import { ScrollView, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { IconButton } from '@/components/IconButton'
import { ScreenContainer } from '@/components/ScreenContainer'
import { useScrollPadding } from '@/components/useScrollPadding'
import { UnreadableHistoryNotice } from '@/features/history/components/UnreadableHistoryNotice'
import { ChooseFileCard } from '@/features/home/components/ChooseFileCard'
import { PrivacyNote } from '@/features/home/components/PrivacyNote'
import { RecentRecords } from '@/features/home/components/RecentRecords'
import type { ScreenProps } from '@/navigation/routes'
import { SPACE, TEXT_MARGIN } from '@/theme/metrics'

export const HomeScreen = ({ navigation }: ScreenProps<'Home'>) => {
  const scrollPadding = useScrollPadding()

  const handleOpenHistory = () => navigation.navigate('History')

  return (
    <ScreenContainer hasHeader={false}>
      <ScrollView contentContainerStyle={[styles.content, scrollPadding]}>
        <View style={styles.header}>
          <AppText role="heading" variant="largeTitle">
            Calsift
          </AppText>
          <IconButton icon="history" label="History" onPress={handleOpenHistory} />
        </View>
        <UnreadableHistoryNotice />
        <ChooseFileCard />
        <RecentRecords
          onOpenHistory={handleOpenHistory}
          onOpenRecord={recordId => navigation.navigate('HistoryDetail', { recordId })}
        />
        <PrivacyNote />
      </ScrollView>
    </ScreenContainer>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACE.md,
    paddingStart: TEXT_MARGIN,
  },
})
