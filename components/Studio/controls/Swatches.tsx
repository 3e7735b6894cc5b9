import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { solid } from '@/constants/templates/parts';
import { hexOf, swatchesFor } from '@/rules/studio/colors';
import type { Layers } from '@/rules/studio/layerEdits';

import { Dab } from './Dab';
import { useStyles } from './Swatches.styles';

interface SwatchesProps {
  layers: Layers;
  value: string;
  onChoose(color: string): void;
}

export function Swatches({ layers, value, onChoose }: SwatchesProps) {
  const styles = useStyles();
  // Listed once, so that the row does not shift as the template's colors change.
  const [swatches] = useState(() => swatchesFor(layers));
  const chosen = hexOf(value);

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Swatches"
      showsHorizontalScrollIndicator={false}
    >
      {swatches.map(({ name, color }) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={name}
          aria-checked={color === chosen}
          onPress={() => onChoose(color)}
          style={[styles.target, color === chosen && styles.chosen]}
        >
          <Dab fill={solid(color)} size="lg" />
        </Touchable>
      ))}
    </ScrollView>
  );
}
