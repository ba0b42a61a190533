import { useWindowDimensions } from 'react-native'

export const MIN_REGULAR_WIDTH = 350

/** True on a small phone or with large text, where side-by-side content must stack. */
export const useIsNarrowLayout = (): boolean => {
  const { width, fontScale } = useWindowDimensions()
  return width / fontScale < MIN_REGULAR_WIDTH
}
