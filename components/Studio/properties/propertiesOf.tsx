import { Segmented } from '@/components/ui/Segmented';
import { RANGES } from '@/constants/studio';
import type { LayerProps } from '@/hooks/studio/useEditor';
import type { ImageLayer } from '@/types/template';

import type { Property } from './property';
import { shapeProperties } from './shapeProperties';
import { textProperties } from './textProperties';
import { NumberRow } from '../controls/NumberRow';
import { ArrangePanel } from '../panels/ArrangePanel';
import { optionsOf } from '../panels/layerValue';

const FIT_NAMES = { cover: 'Cover', contain: 'Contain' };

function fitProperty({ layer, editor }: LayerProps<ImageLayer>): Property {
  const panel = (
    <Segmented
      label="Fit"
      options={optionsOf(FIT_NAMES)}
      value={layer.fit}
      onChange={(fit) => editor.change(layer, { fit })}
    />
  );
  return { name: 'Fit', value: FIT_NAMES[layer.fit], panel };
}

export function propertiesOf(
  { layer, editor }: LayerProps,
  replacePhoto: (layer: ImageLayer) => void,
  isCramped: boolean,
): Property[] {
  const opacity = {
    value: layer.opacity * 100,
    onChange: (percent: number) => editor.preview(layer, { opacity: percent / 100 }),
    onSettle: editor.settle,
  };
  const shared = [
    { name: 'Opacity', panel: <NumberRow {...opacity} label="Opacity" range={RANGES.percent} /> },
    {
      name: 'Arrange',
      panel: <ArrangePanel isCramped={isCramped} layer={layer} editor={editor} />,
    },
  ];
  switch (layer.kind) {
    case 'text':
      return [...textProperties({ layer, editor }), ...shared];
    case 'shape':
      return [...shapeProperties({ layer, editor }), ...shared];
    case 'image': {
      const replace = { name: 'Replace', onPress: () => replacePhoto(layer) };
      return [replace, fitProperty({ layer, editor }), ...shared];
    }
  }
}
