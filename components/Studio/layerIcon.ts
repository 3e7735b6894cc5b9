import type { IconName } from '@/components/ui/Icon';
import type { Layer } from '@/types/template';

const ICONS = {
  rect: 'square-outline',
  ellipse: 'ellipse-outline',
  line: 'remove-outline',
  quoteText: 'chatbubble-outline',
  speaker: 'person-outline',
  date: 'calendar-outline',
  static: 'text',
} as const;

export function iconOf(layer: Layer): IconName {
  if (layer.kind === 'image') return 'image-outline';
  return ICONS[layer.kind === 'shape' ? layer.shapeType : layer.binding];
}
