import { useEffect, useRef, useState, type ComponentProps } from 'react';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { useDisplayFont } from '@/hooks/useDisplayFont';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import type { FontId } from '@/types/template';

import { useStyles } from './controls/controls.styles';
import { DoneButton } from './DoneButton';
import type { Property } from './properties/property';

function FontChip({ fontId, ...chip }: ComponentProps<typeof Chip> & { fontId: FontId }) {
  return <Chip {...chip} fontFamily={useDisplayFont(fontId)} />;
}

interface PropertyChipsProps {
  properties: readonly Property[];
  open: Property | undefined;
  onToggle(name: string): void;
}

function PropertyChip({
  property,
  isOpen,
  onToggle,
}: {
  property: Property;
  isOpen: boolean;
  onToggle(): void;
}) {
  const { name, value = name, leading, fontId, onPress } = property;
  const chip = {
    label: value,
    name: value.startsWith(name) ? value : `${name} ${value}`,
    leading,
    isOn: onPress ? undefined : isOpen,
    onPress: onPress ?? onToggle,
  };
  return fontId ? <FontChip {...chip} fontId={fontId} /> : <Chip {...chip} />;
}

/** The open chip slides to the middle, which brings its neighbors into reach. */
export function PropertyChips({ properties, open, onToggle }: PropertyChipsProps) {
  const styles = useStyles();
  const row = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [size, onLayout] = useMeasuredSize();
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle = open && middles[open.name];

  useEffect(() => {
    if (size && middle)
      row.current?.scrollTo({ x: Math.max(middle - size.width / 2, 0), animated });
  }, [size, middle, animated]);

  return (
    <View style={styles.row}>
      <View onLayout={onLayout} style={styles.fill}>
        <ChipRow ref={row}>
          {properties.map((property, index) => (
            <View
              key={`${index} ${property.name}`}
              onLayout={({ nativeEvent: { layout } }) =>
                setMiddles((known) => ({ ...known, [property.name]: layout.x + layout.width / 2 }))
              }
            >
              <PropertyChip
                property={property}
                isOpen={property === open}
                onToggle={() => onToggle(property.name)}
              />
            </View>
          ))}
        </ChipRow>
      </View>
      {open && <DoneButton onPress={() => onToggle(open.name)} />}
    </View>
  );
}
