import { Text } from '@/components/ui/Text';
import { NEW_SHAPE, NEW_TEXT } from '@/constants/templates/starters';
import { TIGHT_SCALE } from '@/design';
import { inked } from '@/rules/studio/colors';
import type { Layers } from '@/rules/studio/layerEdits';
import { BINDING_NAMES, SHAPE_NAMES } from '@/rules/studio/layerNames';
import type { Layer } from '@/types/template';

import { Tiles } from '../controls/Tiles';
import { iconOf } from '../layerIcon';

const CHOICES = {
  Text: { title: 'Add text', starters: Object.values(NEW_TEXT) },
  Shape: { title: 'Add a shape', starters: Object.values(NEW_SHAPE) },
};

interface AddPanelProps {
  tool: keyof typeof CHOICES;
  layers: Layers;
  onAdd(layer: Layer): void;
}

export function AddPanel({ tool, layers, onAdd }: AddPanelProps) {
  const { title, starters } = CHOICES[tool];
  return (
    <>
      <Text variant="label" color="secondary" maxScale={TIGHT_SCALE}>
        {title}
      </Text>
      <Tiles
        tiles={starters.map((layer) => ({
          label:
            layer.kind === 'text' ? BINDING_NAMES[layer.binding] : SHAPE_NAMES[layer.shapeType],
          icon: iconOf(layer),
          onPress: () => onAdd(inked(layer, layers)),
        }))}
      />
    </>
  );
}
