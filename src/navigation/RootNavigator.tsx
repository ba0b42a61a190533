import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useState } from 'react'
import { CalendarChoiceScreen } from '@/screens/CalendarChoiceScreen'
import { EventDetailScreen } from '@/screens/EventDetailScreen'
import { HistoryDetailScreen } from '@/screens/HistoryDetailScreen'
import { HistoryScreen } from '@/screens/HistoryScreen'
import { HomeScreen } from '@/screens/HomeScreen'
import { NewCalendarScreen } from '@/screens/NewCalendarScreen'
import { ParsingScreen } from '@/screens/ParsingScreen'
import { PreviewScreen } from '@/screens/PreviewScreen'
import { ProgressScreen } from '@/screens/ProgressScreen'
import { ResultScreen } from '@/screens/ResultScreen'
import { SummaryScreen } from '@/screens/SummaryScreen'
import type { RouteParams } from './routes'
import { useNavigationTheme } from './useNavigationTheme'
import { useSessionNavigation } from './useSessionNavigation'

const Stack = createNativeStackNavigator<RouteParams>()

export const RootNavigator = () => {
  const navigationRef = useNavigationContainerRef<RouteParams>()
  const [isReady, setIsReady] = useState(false)
  const { theme, screenOptions } = useNavigationTheme()
  useSessionNavigation(navigationRef, isReady)

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Home"
          component={HomeScreen}
          options={{ title: 'Calsift', headerShown: false }}
        />
        <Stack.Screen name="Parsing" component={ParsingScreen} />
        <Stack.Screen name="Preview" component={PreviewScreen} />
        <Stack.Screen
          name="CalendarChoice"
          component={CalendarChoiceScreen}
          options={{ title: 'Choose a calendar' }}
        />
        <Stack.Screen name="Summary" component={SummaryScreen} options={{ title: 'Summary' }} />
        <Stack.Screen
          name="Progress"
          component={ProgressScreen}
          options={{ gestureEnabled: false, headerBackVisible: false, headerLeft: () => null }}
        />
        <Stack.Screen name="Result" component={ResultScreen} options={{ headerShown: false }} />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal', headerBackVisible: false }}>
          <Stack.Screen name="EventDetail" component={EventDetailScreen} />
          <Stack.Screen
            name="NewCalendar"
            component={NewCalendarScreen}
            options={{ title: 'New calendar' }}
          />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}
