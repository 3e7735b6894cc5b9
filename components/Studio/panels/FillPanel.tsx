import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Segmented } from '@/components/ui/Segmented';
import { RANGES } from '@/constants/studio';
import { useHostState } from '@/contexts/HostContext';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { leadingColor, stopsOf, stopToAdd, withFillType, withStop } from '@/rules/studio/colors';
import type { ShapeLayer } from '@/types/template';

import { layerValue, optionsOf } from './layerValue';
import { ColorChooser } from '../controls/ColorChooser';
import { useStyles } from '../controls/controls.styles';
import { settling } from '../controls/liveValue';
import { StopTrack } from '../controls/StopTrack';

const FILL_TYPES = optionsOf({ solid: 'Solid', gradient: 'Gradient' });

export function FillPanel(props: LayerProps<ShapeLayer>) {
  const styles = useStyles();
  const isTyping = useHostState('keyboardOverlap') > 0;
  const live = layerValue(props, 'fill');
  const fill = live.value;
  const [lastChosen, choose] = useState(0);
  const chosen = Math.min(lastChosen, fill.stops.length - 1);
  const stop = fill.type === 'gradient' ? fill.stops[chosen] : undefined;
  const setFill = settling(live);

  function addStop() {
    const added = stopToAdd(fill);
    const stops = stopsOf({ ...fill, stops: [...fill.stops, added] });
    setFill({ ...fill, stops });
    choose(stops.indexOf(added));
  }

  return (
    <>
      {!isTyping && (
        <View style={styles.row}>
          <View style={styles.fill}>
            <Segmented
              label="Fill"
              options={FILL_TYPES}
              value={fill.type}
              onChange={(type) => setFill(withFillType(fill, type))}
            />
          </View>
          <IconButton
            label="Remove stop"
            icon="remove-circle-outline"
            disabled={!stop || fill.stops.length <= RANGES.gradientStops.min}
            onPress={() =>
              setFill({ ...fill, stops: fill.stops.filter((other) => other !== stop) })
            }
          />
          <IconButton
            label="Add stop"
            icon="add-circle-outline"
            disabled={!stop || fill.stops.length >= RANGES.gradientStops.max}
            onPress={addStop}
          />
        </View>
      )}
      {stop && !isTyping && <StopTrack {...live} chosen={chosen} onChoose={choose} />}
      <ColorChooser
        layers={props.editor.layers}
        value={stop?.color ?? leadingColor(fill)}
        onChange={(color) =>
          live.onChange(stop ? withStop(fill, chosen, { color }) : { ...fill, color })
        }
        onSettle={live.onSettle}
      />
    </>
  );
}
