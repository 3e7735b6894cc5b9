import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { solid } from '@/constants/templates/parts';
import { space, TIGHT_SCALE } from '@/design';
import type { Editor } from '@/hooks/studio/useEditor';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { clamp } from '@/rules/studio/geometry';
import { layerName } from '@/rules/studio/layerNames';

import { ROW_HEIGHT, useStyles } from './LayerList.styles';
import { Dab } from '../controls/Dab';
import { iconOf } from '../layerIcon';

/** The layers from front to back, scrolled as far as it takes to show the selected one. */
export function LayerList({ editor: { layers, selected, select } }: { editor: Editor }) {
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [size, onLayout] = useMeasuredSize();
  const frontFirst = [...layers].reverse();
  const selectedRow = frontFirst.findIndex((layer) => layer === selected);

  useEffect(() => {
    if (!size || selectedRow < 0) return;
    const top = selectedRow * ROW_HEIGHT;
    const y = clamp(scrolled.current, { min: top + ROW_HEIGHT + space.xs - size.height, max: top });
    list.current?.scrollTo({ y, animated: false });
  }, [selectedRow, size]);

  return (
    <ScrollView
      ref={list}
      role="radiogroup"
      aria-label="Layers"
      onLayout={onLayout}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
      }}
      scrollEventThrottle={32}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {frontFirst.map((layer) => {
        const name = layerName(layer, layers);
        const ink = layer === selected ? 'accentText' : 'text';
        return (
          <Touchable
            key={layer.id}
            role="radio"
            aria-label={layer.locked ? `${name}, locked` : name}
            aria-checked={layer === selected}
            onPress={() => select(layer.id)}
            style={[styles.row, layer === selected && styles.selected]}
          >
            <Icon name={iconOf(layer)} color={ink} />
            <Text color={ink} maxScale={TIGHT_SCALE} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {layer.locked && <Icon name="lock-closed" size="sm" color="secondary" />}
            {layer.kind !== 'image' && (
              <Dab fill={layer.kind === 'shape' ? layer.fill : solid(layer.color)} />
            )}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
