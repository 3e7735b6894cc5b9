import '@expo/metro-runtime';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { Asset } from 'expo-asset';

import { provideAccessibilityFocus } from './accessibility.focus';
import './phone/phone.css';
import { matchPhoneSurfaces } from './skia.surfaces';
import { loadSystemFont } from './system.font';

async function start() {
  await Promise.all([
    LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKit).uri }),
    loadSystemFont(),
  ]);
  matchPhoneSurfaces(CanvasKit);
  provideAccessibilityFocus();
  // Nothing that imports Skia may be evaluated before it has loaded.
  const { Phone } = await import('./phone/Phone');
  registerRootComponent(Phone);
}

void start();
