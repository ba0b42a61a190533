import type { Theme } from '@react-navigation/native'
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack'
import { useMemo } from 'react'
import { FONTS, TEXT_STYLES } from '@/theme/typography'
import { useTheme } from '@/theme/useTheme'

const NAVIGATION_FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONTS.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.semiBold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.bold, fontWeight: 'normal' },
}

export const useNavigationTheme = () => {
  const { colors, isDark } = useTheme()

  return useMemo(() => {
    const theme: Theme = {
      dark: isDark,
      fonts: NAVIGATION_FONTS,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.separator,
        notification: colors.error,
      },
    }
    const screenOptions: NativeStackNavigationOptions = {
      title: '',
      headerBackButtonDisplayMode: 'minimal',
      headerShadowVisible: false,
      headerTintColor: colors.accent,
      headerTitleAlign: 'center',
      headerTitleStyle: {
        color: colors.text,
        fontFamily: TEXT_STYLES.bodyStrong.fontFamily,
        fontSize: TEXT_STYLES.bodyStrong.fontSize,
      },
    }
    return { theme, screenOptions }
  }, [colors, isDark])
}
