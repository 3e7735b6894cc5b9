import { useEffect, useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { SceneBuilder, type SceneItem, type SkiaResource } from '@/canvas/scene.builder';
import { useServices } from '@/contexts/ServicesContext';
import { isSame } from '@/rules/studio/history';
import type { Layers } from '@/rules/studio/layerEdits';
import type { MaskLedger } from '@/storage/mask.ledger';
import type { QuoteContent } from '@/types/quote';

/** What is wrong with each layer that does not show whole, by its id. */
export type Flaws = Record<string, string | undefined>;

function flawOf({ layer, recorded, photo }: SceneItem): string | undefined {
  if (recorded) return recorded.omission ? 'Cut short' : undefined;
  if (photo) return undefined;
  return layer.kind === 'image' ? 'File missing' : "Couldn't be drawn";
}

/** On the thread that draws, so that no frame can meet a picture that has been freed. */
function swapItems(shown: SharedValue<SceneItem[]>, items: SceneItem[], retired: SkiaResource[]) {
  'worklet';
  shown.set(items);
  for (const resource of retired) resource.dispose();
}

/** The layers, kept ready for the UI thread to draw. */
export function useScene(
  layers: Layers,
  quote: QuoteContent,
  masks: MaskLedger,
  restoredId?: string,
) {
  const services = useServices();
  const items = useSharedValue<SceneItem[]>([]);
  const [flaws, setFlaws] = useState<Flaws>({});
  const [builder] = useState(
    () =>
      new SceneBuilder(quote, services, masks, (built, retired) =>
        scheduleOnUI(swapItems, items, built, retired),
      ),
  );

  useEffect(() => {
    void builder.build(layers, restoredId).then((built) => {
      if (!built) return;
      const found = Object.fromEntries(built.map((item) => [item.layer.id, flawOf(item)]));
      if (!isSame(found, flaws)) setFlaws(found);
    });
  }, [builder, layers, restoredId, flaws]);

  useEffect(() => () => void builder.build([]), [builder]);

  return { items, flaws };
}
