import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Segmented } from '@/components/ui/Segmented';
import { RANGES } from '@/constants/studio';
import type { LayerProps } from '@/hooks/studio/useEditor';
import type { TextLayer } from '@/types/template';

import { layerValue, optionsOf } from './layerValue';
import { useStyles } from '../controls/controls.styles';
import { NumberRow } from '../controls/NumberRow';

export const ALIGN_NAMES = { left: 'Left', center: 'Center', right: 'Right' };
const VERTICAL_NAMES = { top: 'Top', middle: 'Middle', bottom: 'Bottom' };
const SWITCH_NAMES = { grow: 'Grow to fill', capitals: 'Capitals', shadow: 'Shadow' };

type TextProps = LayerProps<TextLayer>;

function Switches({ layer, editor, keys }: TextProps & { keys: (keyof typeof SWITCH_NAMES)[] }) {
  return (
    <View style={useStyles().wrapping}>
      {keys.map((key) => (
        <Chip
          key={key}
          label={SWITCH_NAMES[key]}
          leading={
            <Icon
              name={layer[key] ? 'checkmark-circle' : 'ellipse-outline'}
              size="sm"
              color={layer[key] ? 'accentText' : 'outline'}
            />
          }
          isOn={layer[key]}
          onPress={() => editor.change(layer, { [key]: !layer[key] })}
        />
      ))}
    </View>
  );
}

export function SizePanel(props: TextProps) {
  const { layer, editor } = props;
  return (
    <>
      <NumberRow
        {...layerValue(props, 'fontSize')}
        label="Font size"
        range={RANGES.fontSize}
        onChange={(fontSize) => editor.preview(layer, { fontSize, grow: false })}
      />
      <Switches {...props} keys={['grow']} />
    </>
  );
}

export function AlignPanel({ layer, editor }: TextProps) {
  return (
    <>
      <Segmented
        label="Alignment"
        options={optionsOf(ALIGN_NAMES)}
        value={layer.align}
        onChange={(align) => editor.change(layer, { align })}
      />
      <Segmented
        label="Vertical alignment"
        options={optionsOf(VERTICAL_NAMES)}
        value={layer.verticalAlign}
        onChange={(verticalAlign) => editor.change(layer, { verticalAlign })}
      />
    </>
  );
}

export function StylePanel(props: TextProps) {
  return (
    <>
      <NumberRow
        {...layerValue(props, 'letterSpacing')}
        label="Letter spacing"
        range={RANGES.letterSpacing}
      />
      <Switches {...props} keys={['capitals', 'shadow']} />
    </>
  );
}
