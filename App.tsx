import { StatusBar } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { RecoveryBoundary } from '@/navigation/RecoveryBoundary'
import { RootNavigator } from '@/navigation/RootNavigator'
import type { Services } from '@/services/Services'
import { StoreProvider } from '@/store/StoreProvider'
import { useTheme } from '@/theme/useTheme'

interface AppProps {
  services: Services
}

export const App = ({ services }: AppProps) => {
  const { isDark } = useTheme()

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <StoreProvider services={services}>
          <RecoveryBoundary>
            <RootNavigator />
          </RecoveryBoundary>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
