import type { LayerProps } from '@/hooks/studio/useEditor';
import type { Layer } from '@/types/template';

import type { LiveValue } from '../controls/liveValue';

/** Binds a control to one field of a layer. */
export function layerValue<Kind extends Layer, Key extends keyof Kind>(
  { layer, editor }: LayerProps<Kind>,
  key: Key,
): LiveValue<Kind[Key]> {
  return {
    value: layer[key],
    onChange: (value) => editor.preview(layer, { [key]: value }),
    onSettle: editor.settle,
  };
}

/** The options of a `Segmented`, from the name of each value. */
export const optionsOf = <Value extends string>(names: Record<Value, string>) =>
  (Object.keys(names) as Value[]).map((value) => ({ value, label: names[value] }));
