import type { ComponentProps } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useDisplayFont } from '@/hooks/useDisplayFont';
import type { FontId } from '@/types/template';

import type { Property } from './properties';
import { useStyles } from './PropertyChips.styles';

function FontChip({ fontId, ...chip }: ComponentProps<typeof Chip> & { fontId: FontId }) {
  return <Chip {...chip} fontFamily={useDisplayFont(fontId)} />;
}

interface PropertyChipsProps {
  properties: readonly Property[];
  open: Property | undefined;
  onToggle(name: string): void;
}

export function PropertyChips({ properties, open, onToggle }: PropertyChipsProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.chips}>
        <ChipRow>
          {properties.map(({ name, value = name, leading, fontId, onPress }) => {
            const chip = {
              label: value,
              name: value.startsWith(name) ? value : `${name} ${value}`,
              leading,
              isOn: onPress ? undefined : name === open?.name,
              onPress: onPress ?? (() => onToggle(name)),
            };
            return fontId ? (
              <FontChip key={name} {...chip} fontId={fontId} />
            ) : (
              <Chip key={name} {...chip} />
            );
          })}
        </ChipRow>
      </View>
      {open && (
        <View style={styles.done}>
          <IconButton
            label="Done"
            icon="checkmark"
            color="accentText"
            onPress={() => onToggle(open.name)}
          />
        </View>
      )}
    </View>
  );
}
