import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { FONTS, type Font } from '@/constants/fonts';
import { TIGHT_SCALE } from '@/design';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { useDisplayFont } from '@/hooks/useDisplayFont';
import type { TextLayer } from '@/types/template';

import { useStyles } from './FontPanel.styles';

function Specimen({ font, layer, editor }: LayerProps<TextLayer> & { font: Font }) {
  const styles = useStyles();
  const fontFamily = useDisplayFont(font.id);
  const isChosen = font.id === layer.fontId;
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      onPress={() => editor.change(layer, { fontId: font.id })}
      style={[styles.font, isChosen && styles.chosen]}
    >
      <Text fontFamily={fontFamily} color={isChosen ? 'accentText' : 'text'} maxScale={TIGHT_SCALE}>
        {font.family}
      </Text>
    </Touchable>
  );
}

export function FontPanel(props: LayerProps<TextLayer>) {
  return (
    <View role="radiogroup" aria-label="Font" style={useStyles().fonts}>
      {Object.values(FONTS).map((font) => (
        <Specimen key={font.id} {...props} font={font} />
      ))}
    </View>
  );
}
