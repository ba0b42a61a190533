import { useLayoutEffect } from 'react'
import { ScrollView } from 'react-native'
import { ColorBarTitle } from '@/components/ColorBarTitle'
import { HeaderTextButton } from '@/components/HeaderTextButton'
import { NoticeBanner } from '@/components/NoticeBanner'
import { ScreenContainer } from '@/components/ScreenContainer'
import { useScrollPadding } from '@/components/useScrollPadding'
import { formatTitle } from '@/features/formatting/eventFormat'
import { DetailGroup } from '@/features/preview/components/DetailGroup'
import { getEventTone } from '@/features/preview/components/eventBadges'
import { IncludeRow } from '@/features/preview/components/IncludeRow'
import { MatchGroup } from '@/features/preview/components/MatchGroup'
import { NotesGroup } from '@/features/preview/components/NotesGroup'
import { OverlapGroup } from '@/features/preview/components/OverlapGroup'
import { PeopleGroup } from '@/features/preview/components/PeopleGroup'
import { truncateText } from '@/features/preview/truncateText'
import type { ScreenProps } from '@/navigation/routes'
import { selectEvent } from '@/store/selectors'
import { useAppStore } from '@/store/StoreProvider'
import { useTheme } from '@/theme/useTheme'

export const EventDetailScreen = ({ navigation, route }: ScreenProps<'EventDetail'>) => {
  const { colors } = useTheme()
  const scrollPadding = useScrollPadding()
  const event = useAppStore(state => selectEvent(state, route.params.eventId))

  useLayoutEffect(() => {
    const renderDoneButton = () => <HeaderTextButton label="Done" onPress={navigation.goBack} />
    navigation.setOptions({ headerLeft: () => null, headerRight: renderDoneButton })
  }, [navigation])

  // The session has been closed or replaced, and this route is leaving.
  if (!event) return <ScreenContainer />

  return (
    <ScreenContainer>
      <ScrollView contentContainerStyle={scrollPadding}>
        <ColorBarTitle
          title={truncateText(formatTitle(event.title))}
          color={colors[getEventTone(event)]}
        />
        <IncludeRow event={event} />
        {event.warnings.length > 0 && <NoticeBanner message={event.warnings.join('\n')} />}
        <MatchGroup event={event} />
        <DetailGroup event={event} />
        <OverlapGroup event={event} />
        <PeopleGroup event={event} />
        {event.description !== null && <NotesGroup notes={event.description} />}
      </ScrollView>
    </ScreenContainer>
  )
}
