import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useHostState } from '@/contexts/HostContext';
import { readHex } from '@/rules/studio/colors';
import type { Layers } from '@/rules/studio/layerEdits';

import { ColorMixer } from './ColorMixer';
import { useStyles } from './controls.styles';
import { Field } from './Field';
import { settling, type LiveValue } from './liveValue';
import { Swatches } from './Swatches';

/** Swatches, or on request a hex field and a mixer. */
export function ColorChooser({ layers, ...live }: LiveValue<string> & { layers: Layers }) {
  const styles = useStyles();
  const [isMixing, setIsMixing] = useState(false);
  const isTyping = useHostState('keyboardOverlap') > 0;

  return (
    <>
      {isMixing && !isTyping && <ColorMixer {...live} />}
      <View style={styles.wrapping}>
        <View style={styles.fill}>
          {isMixing ? (
            <Field
              {...live}
              label="Hex color"
              variant="label"
              autoCapitalize="characters"
              read={readHex}
            />
          ) : (
            <Swatches layers={layers} value={live.value} onChoose={settling(live)} />
          )}
        </View>
        <Chip
          label="Custom"
          name="Custom color"
          isOn={isMixing}
          onPress={() => setIsMixing(!isMixing)}
        />
      </View>
    </>
  );
}
