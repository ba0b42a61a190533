import { useColorScheme } from 'react-native'
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors'

interface Theme {
  colors: ThemeColors
  isDark: boolean
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false }
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true }

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME)
