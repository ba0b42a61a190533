import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has the screen reader speak `message` whenever it changes. */
export const useAnnouncement = (message: string | null) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
