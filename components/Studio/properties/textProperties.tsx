import { FONTS } from '@/constants/fonts';
import { RANGES } from '@/constants/studio';
import { solid } from '@/constants/templates/parts';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { counted } from '@/rules/text';
import type { TextLayer } from '@/types/template';

import type { Property } from './property';
import { ColorChooser } from '../controls/ColorChooser';
import { Dab } from '../controls/Dab';
import { NumberRow } from '../controls/NumberRow';
import { FontPanel } from '../panels/FontPanel';
import { layerValue } from '../panels/layerValue';
import { ALIGN_NAMES, AlignPanel, SizePanel, StylePanel } from '../panels/TextPanels';
import { WordsPanel } from '../panels/WordsPanel';

export function textProperties(props: LayerProps<TextLayer>): Property[] {
  const { fontId, fontSize, color, align, maxLines, binding } = props.layer;
  const words = { name: 'Words', panel: <WordsPanel {...props} /> };
  const looks = [
    { name: 'Font', value: FONTS[fontId].family, fontId, panel: <FontPanel {...props} /> },
    { name: 'Size', value: `Size ${fontSize}`, panel: <SizePanel {...props} /> },
    {
      name: 'Color',
      leading: <Dab fill={solid(color)} />,
      panel: <ColorChooser {...layerValue(props, 'color')} layers={props.editor.layers} />,
    },
    { name: 'Alignment', value: ALIGN_NAMES[align], panel: <AlignPanel {...props} /> },
    {
      name: 'Maximum',
      value: counted(maxLines, 'line'),
      panel: (
        <NumberRow
          {...layerValue(props, 'maxLines')}
          label="Maximum lines"
          range={RANGES.maxLines}
        />
      ),
    },
    { name: 'Style', panel: <StylePanel {...props} /> },
  ];
  return binding === 'static' ? [words, ...looks] : [...looks, words];
}
