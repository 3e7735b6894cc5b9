import type { FallbackFonts } from '@/services/fallback.fonts';
import emoji from '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf';
import sans from '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf';
import arabic from '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf';
import devanagari from '@expo-google-fonts/noto-sans-devanagari/700Bold/NotoSansDevanagari_700Bold.ttf';
import hebrew from '@expo-google-fonts/noto-sans-hebrew/700Bold/NotoSansHebrew_700Bold.ttf';
import japanese from '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf';
import korean from '@expo-google-fonts/noto-sans-kr/700Bold/NotoSansKR_700Bold.ttf';
import chinese from '@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf';
import thaana from '@expo-google-fonts/noto-sans-thaana/700Bold/NotoSansThaana_700Bold.ttf';
import thai from '@expo-google-fonts/noto-sans-thai/700Bold/NotoSansThai_700Bold.ttf';
import { Asset } from 'expo-asset';

// Best first: Japanese comes before Chinese, so that a text with kana gets Japanese forms of kanji.
const NOTO_FONTS = [
  {
    family: 'Noto Color Emoji',
    file: emoji,
    neededFor: /[\p{Extended_Pictographic}\p{Emoji_Presentation}]|\u20e3/u,
  },
  { family: 'Noto Sans', file: sans, neededFor: /[\u0100-\u052f\u1d00-\u1fff\u2030-\u218f]/ },
  { family: 'Noto Sans Arabic', file: arabic, neededFor: /\p{Script=Arabic}|[،؛؟]/u },
  { family: 'Noto Sans Hebrew', file: hebrew, neededFor: /\p{Script=Hebrew}/u },
  { family: 'Noto Sans Thaana', file: thaana, neededFor: /\p{Script=Thaana}/u },
  { family: 'Noto Sans Devanagari', file: devanagari, neededFor: /[\u0900-\u097f]/ },
  { family: 'Noto Sans Thai', file: thai, neededFor: /[\u0e00-\u0e7f]/ },
  {
    family: 'Noto Sans JP',
    file: japanese,
    neededFor: /[\u2190-\u22ff\u2460-\u2606\u2661-\u266f\u3040-\u30ff]/,
  },
  { family: 'Noto Sans KR', file: korean, neededFor: /\p{Script=Hangul}/u },
  {
    family: 'Noto Sans SC',
    file: chinese,
    neededFor: /[\p{Script=Han}\u3000-\u303f\uff00-\uffef]/u,
  },
];

/** Skia cannot reach a browser's fonts, so these stand in for a phone's. */
export const notoFallbacks: FallbackFonts = (text) =>
  NOTO_FONTS.filter(({ neededFor }) => neededFor.test(text)).map(({ family, file }) => ({
    family,
    uri: Asset.fromModule(file).uri,
  }));
