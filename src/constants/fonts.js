// The font files that expo-font loads. Web uses the smaller WOFF2 subsets in public/fonts.
import { Platform } from 'react-native'

export const FONT_SOURCES =
  Platform.OS === 'web'
    ? {}
    : {
        Inter_400Regular: require('@expo-google-fonts/inter/400Regular').Inter_400Regular,
        Inter_600SemiBold: require('@expo-google-fonts/inter/600SemiBold').Inter_600SemiBold,
        Inter_800ExtraBold: require('@expo-google-fonts/inter/800ExtraBold').Inter_800ExtraBold,
      }
