import { useMemo } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { SPACE } from '@/theme/metrics'

/** Returns a `contentContainerStyle` that lets the last row scroll clear of the home indicator. */
export const useScrollPadding = () => {
  const { bottom } = useSafeAreaInsets()
  return useMemo(() => ({ paddingBottom: bottom + SPACE.md }), [bottom])
}
