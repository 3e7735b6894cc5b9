import { RANGES } from '@/constants/studio';
import type { LayerProps } from '@/hooks/studio/useEditor';
import type { ShapeLayer } from '@/types/template';

import type { Property } from './property';
import { Dab } from '../controls/Dab';
import { NumberRow } from '../controls/NumberRow';
import { FillPanel } from '../panels/FillPanel';
import { layerValue } from '../panels/layerValue';

export function shapeProperties(props: LayerProps<ShapeLayer>): Property[] {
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
