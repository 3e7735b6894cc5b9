import anton from '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf';
import caveat from '@expo-google-fonts/caveat/700Bold/Caveat_700Bold.ttf';
import jetBrainsMono from '@expo-google-fonts/jetbrains-mono/600SemiBold/JetBrainsMono_600SemiBold.ttf';
import oswald from '@expo-google-fonts/oswald/600SemiBold/Oswald_600SemiBold.ttf';
import pacifico from '@expo-google-fonts/pacifico/400Regular/Pacifico_400Regular.ttf';
import playfairDisplay from '@expo-google-fonts/playfair-display/700Bold/PlayfairDisplay_700Bold.ttf';
import rubik from '@expo-google-fonts/rubik/700Bold/Rubik_700Bold.ttf';
import unbounded from '@expo-google-fonts/unbounded/700Bold/Unbounded_700Bold.ttf';

import type { FontId } from '@/types/template';

export interface Font {
  id: FontId;
  family: string;
  file: number;
  /** In ems. */
  lineHeight: number;
  /** Every font is under the SIL Open Font License 1.1. */
  copyright: string;
}

export const FONTS: Record<FontId, Font> = {
  'playfair-display': {
    id: 'playfair-display',
    family: 'Playfair Display',
    file: playfairDisplay,
    lineHeight: 1.16,
    copyright:
      'Copyright 2017 The Playfair Display Project Authors (https://github.com/clauseggers/Playfair-Display), with Reserved Font Name "Playfair Display"',
  },
  anton: {
    id: 'anton',
    family: 'Anton',
    file: anton,
    lineHeight: 1.06,
    copyright:
      'Copyright 2020 The Anton Project Authors (https://github.com/googlefonts/AntonFont.git)',
  },
  oswald: {
    id: 'oswald',
    family: 'Oswald',
    file: oswald,
    lineHeight: 1.16,
    copyright:
      'Copyright 2016 The Oswald Project Authors (https://github.com/googlefonts/OswaldFont)',
  },
  rubik: {
    id: 'rubik',
    family: 'Rubik',
    file: rubik,
    lineHeight: 1.16,
    copyright: 'Copyright 2015 The Rubik Project Authors (https://github.com/googlefonts/rubik)',
  },
  unbounded: {
    id: 'unbounded',
    family: 'Unbounded',
    file: unbounded,
    lineHeight: 1.2,
    copyright:
      'Copyright 2022 The Unbounded Project Authors (https://github.com/googlefonts/unbounded)',
  },
  'jetbrains-mono': {
    id: 'jetbrains-mono',
    family: 'JetBrains Mono',
    file: jetBrainsMono,
    lineHeight: 1.3,
    copyright:
      'Copyright 2020 The JetBrains Mono Project Authors (https://github.com/JetBrains/JetBrainsMono)',
  },
  caveat: {
    id: 'caveat',
    family: 'Caveat',
    file: caveat,
    lineHeight: 1.06,
    copyright: 'Copyright 2014 The Caveat Project Authors (https://github.com/googlefonts/caveat)',
  },
  pacifico: {
    id: 'pacifico',
    family: 'Pacifico',
    file: pacifico,
    lineHeight: 1.5,
    copyright:
      'Copyright 2018 The Pacifico Project Authors (https://github.com/googlefonts/Pacifico)',
  },
};
