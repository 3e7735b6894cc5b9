import { useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { TextButton } from '@/components/ui/TextButton';
import { RANGES } from '@/constants/studio';
import { useHostState } from '@/contexts/HostContext';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { positionRanges } from '@/rules/studio/frames';
import { reorderedIndex } from '@/rules/studio/layerEdits';

import { useStyles } from './ArrangePanel.styles';
import { layerValue, optionsOf } from './layerValue';
import { NumberRow } from '../controls/NumberRow';
import { Tiles } from '../controls/Tiles';

const TAB_NAMES = { move: 'Move', resize: 'Resize', rotate: 'Rotate', order: 'Order' };

const REORDERINGS = [
  { move: 'back', label: 'To back', icon: 'play-skip-back-outline' },
  { move: 'backward', label: 'Lower', icon: 'arrow-down' },
  { move: 'forward', label: 'Raise', icon: 'arrow-up' },
  { move: 'front', label: 'To front', icon: 'play-skip-forward-outline' },
] as const;

interface ArrangeProps extends LayerProps {
  /** There is room over the keyboard for only the number being typed. */
  isCramped: boolean;
}

function Controls({ tab, isCramped, ...props }: ArrangeProps & { tab: keyof typeof TAB_NAMES }) {
  const { layer, editor } = props;
  const [typedKey, setTypedKey] = useState<string>();
  if (tab === 'order') {
    return (
      <Tiles
        tiles={REORDERINGS.map(({ move, ...tile }) => ({
          ...tile,
          disabled: reorderedIndex(editor.layers, layer.id, move) === null,
          onPress: () => editor.reorder(layer, move),
        }))}
      />
    );
  }
  if (layer.locked) {
    return (
      <Notice message="This layer is locked in place.">
        <TextButton label="Unlock it" onPress={() => editor.change(layer, { locked: false })} />
      </Notice>
    );
  }

  const { x, y } = positionRanges(layer);
  const numbers = {
    move: [
      { key: 'x', label: 'From left', range: x },
      { key: 'y', label: 'From top', range: y },
    ],
    resize: [
      { key: 'w', label: 'Width', range: RANGES.side },
      { key: 'h', label: 'Height', range: RANGES.side },
    ],
    rotate: [{ key: 'rotation', label: 'Rotation', range: RANGES.rotation }],
  } as const;
  return numbers[tab]
    .filter(({ key }) => !isCramped || key === typedKey)
    .map(({ key, ...row }) => (
      <NumberRow key={key} {...row} {...layerValue(props, key)} onFocus={() => setTypedKey(key)} />
    ));
}

/** By buttons and numbers, all that a gesture can do to a layer. */
export function ArrangePanel(props: ArrangeProps) {
  const styles = useStyles();
  const isTyping = useHostState('keyboardOverlap') > 0;
  const [tab, setTab] = useState<keyof typeof TAB_NAMES>('move');
  return (
    <>
      <View style={!isTyping && styles.controls}>
        <Controls {...props} tab={tab} />
      </View>
      {!isTyping && (
        <Segmented label="Arrange" options={optionsOf(TAB_NAMES)} value={tab} onChange={setTab} />
      )}
    </>
  );
}
