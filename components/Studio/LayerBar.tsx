import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TIGHT_SCALE } from '@/design';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { layerName } from '@/rules/studio/layerNames';

import { useStyles } from './LayerBar.styles';

/** Duplicate, lock and delete, after whatever is given to start the bar. */
export function LayerBar({ layer, editor, children }: LayerProps & { children: ReactNode }) {
  const styles = useStyles();
  const { locked } = layer;
  return (
    <View style={styles.bar}>
      <View style={styles.start}>{children}</View>
      <IconButton
        label="Duplicate"
        icon="duplicate-outline"
        size="md"
        onPress={() => editor.duplicate(layer)}
      />
      <IconButton
        label={locked ? 'Unlock' : 'Lock'}
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        size="md"
        color={locked ? 'accentText' : 'text'}
        onPress={() => editor.change(layer, { locked: !locked })}
      />
      <IconButton
        label="Delete"
        icon="trash-outline"
        size="md"
        color="danger"
        disabled={locked}
        onPress={() => editor.remove(layer)}
      />
    </View>
  );
}

export function LayerTitle({ layer, editor, flaw }: LayerProps & { flaw?: string }) {
  return (
    <View style={useStyles().title}>
      <Text role="heading" aria-level={2} variant="strong" maxScale={TIGHT_SCALE} numberOfLines={1}>
        {layerName(layer, editor.layers)}
      </Text>
      {flaw !== undefined && (
        <Text role="status" variant="micro" color="danger">
          {flaw}
        </Text>
      )}
    </View>
  );
}
