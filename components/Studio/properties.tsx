import type { ReactNode } from 'react';

import { Segmented } from '@/components/ui/Segmented';
import { FONTS } from '@/constants/fonts';
import { RANGES } from '@/constants/studio';
import { solid } from '@/constants/templates/parts';
import type { LayerProps } from '@/hooks/studio/useEditor';
import { counted } from '@/rules/text';
import type { FontId, ImageLayer, ShapeLayer, TextLayer } from '@/types/template';

import { ColorChooser } from './controls/ColorChooser';
import { Dab } from './controls/Dab';
import { NumberRow } from './controls/NumberRow';
import { ArrangePanel } from './panels/ArrangePanel';
import { FillPanel } from './panels/FillPanel';
import { FontPanel } from './panels/FontPanel';
import { layerValue, optionsOf } from './panels/layerValue';
import { ALIGN_NAMES, AlignPanel, SizePanel, StylePanel } from './panels/TextPanels';
import { WordsPanel } from './panels/WordsPanel';

/** A chip under the canvas, which opens a panel or else does something at once. */
export interface Property {
  name: string;
  /** Shown in place of the name. */
  value?: string;
  leading?: ReactNode;
  fontId?: FontId;
  panel?: ReactNode;
  onPress?(): void;
}

function textProperties(props: LayerProps<TextLayer>): Property[] {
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

function shapeProperties(props: LayerProps<ShapeLayer>): Property[] {
  const { fill, shapeType, w, h } = props.layer;
  const angle = {
    value: fill.angle,
    onChange: (degrees: number) =>
      props.editor.preview(props.layer, { fill: { ...fill, angle: degrees } }),
    onSettle: props.editor.settle,
  };
  const radii = { min: 0, max: Math.ceil(Math.min(w, h) / 2) };
  return [
    { name: 'Fill', leading: <Dab fill={fill} />, panel: <FillPanel {...props} /> },
    fill.type === 'gradient' && {
      name: 'Angle',
      value: `Angle ${fill.angle}°`,
      panel: <NumberRow {...angle} label="Gradient angle" range={RANGES.degrees} />,
    },
    shapeType === 'line' && {
      name: 'Thickness',
      panel: <NumberRow {...layerValue(props, 'h')} label="Thickness" range={RANGES.thickness} />,
    },
    shapeType !== 'ellipse' && {
      name: 'Corners',
      panel: (
        <NumberRow {...layerValue(props, 'cornerRadius')} label="Corner radius" range={radii} />
      ),
    },
  ].filter((property) => property !== false);
}

const FIT_NAMES = { cover: 'Cover', contain: 'Contain' };

function fitProperty({ layer, editor }: LayerProps<ImageLayer>): Property {
  const panel = (
    <Segmented
      label="Fit"
      options={optionsOf(FIT_NAMES)}
      value={layer.fit}
      onChange={(fit) => editor.change(layer, { fit })}
    />
  );
  return { name: 'Fit', value: FIT_NAMES[layer.fit], panel };
}

export function propertiesOf(
  { layer, editor }: LayerProps,
  replacePhoto: (layer: ImageLayer) => void,
): Property[] {
  const opacity = {
    value: layer.opacity * 100,
    onChange: (percent: number) => editor.preview(layer, { opacity: percent / 100 }),
    onSettle: editor.settle,
  };
  const shared = [
    { name: 'Opacity', panel: <NumberRow {...opacity} label="Opacity" range={RANGES.percent} /> },
    { name: 'Arrange', panel: <ArrangePanel layer={layer} editor={editor} /> },
  ];
  switch (layer.kind) {
    case 'text':
      return [...textProperties({ layer, editor }), ...shared];
    case 'shape':
      return [...shapeProperties({ layer, editor }), ...shared];
    case 'image': {
      const replace = { name: 'Replace', onPress: () => replacePhoto(layer) };
      return [replace, fitProperty({ layer, editor }), ...shared];
    }
  }
}
