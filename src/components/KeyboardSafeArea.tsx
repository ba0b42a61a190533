import { useHeaderHeight } from '@react-navigation/elements'
import type { ReactNode } from 'react'
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native'

interface KeyboardSafeAreaProps {
  children: ReactNode
}

/**
 * Fills a screen from its header to the keyboard, for which an edge-to-edge Android window is not
 * resized. On iOS, the scroll view inside must set `automaticallyAdjustKeyboardInsets` instead.
 */
export const KeyboardSafeArea = ({ children }: KeyboardSafeAreaProps) => (
  <KeyboardAvoidingView
    enabled={Platform.OS === 'android'}
    behavior="padding"
    keyboardVerticalOffset={useHeaderHeight()}
    style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
)

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
