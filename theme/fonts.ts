// Each weight has its own import: a package's index would bundle all of its weights.
import { Bitter_400Regular } from '@expo-google-fonts/bitter/400Regular';
import { Bitter_600SemiBold } from '@expo-google-fonts/bitter/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular';
import { NotoSansSC_600SemiBold } from '@expo-google-fonts/noto-sans-sc/600SemiBold';
import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_600SemiBold } from '@expo-google-fonts/onest/600SemiBold';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Rajdhani_700Bold } from '@expo-google-fonts/rajdhani/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import type { Language } from '@/domain/language';

const LATIN = {
  Bitter_400Regular,
  Bitter_600SemiBold,
  Fraunces_600SemiBold,
  Onest_400Regular,
  Onest_600SemiBold,
  Onest_700Bold,
  Rajdhani_700Bold,
};
const DEVANAGARI = { NotoSansDevanagari_400Regular, NotoSansDevanagari_600SemiBold };
const CHINESE = { NotoSansSC_400Regular, NotoSansSC_600SemiBold };

export type FontName = keyof typeof LATIN | keyof typeof DEVANAGARI | keyof typeof CHINESE;

/** Loads only what the language needs: the Chinese faces are 10 MB each. */
export function loadFonts(language: Language): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    ...LATIN,
    ...(language === 'hi' && DEVANAGARI),
    ...(language === 'zh-Hans' && CHINESE),
  });
}
