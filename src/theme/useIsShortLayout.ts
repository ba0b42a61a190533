import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 480

/** True in landscape or with large text, where optional content must give way to the main action. */
export const useIsShortLayout = (): boolean => {
  const { height, fontScale } = useWindowDimensions()
  return height / fontScale < MIN_REGULAR_HEIGHT
}
