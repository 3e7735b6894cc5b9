import type { Card } from '@/canvas/card.renderer';
import { useCardImage } from '@/hooks/cards/useCardImage';

import { CardFace } from './CardFace';

export function CardThumbnail({ layers, quote, width }: Card & { width: number }) {
  const { image, hasFailed } = useCardImage({ layers, quote }, width);
  return <CardFace uri={image?.uri} width={width} description="" hasFailed={hasFailed} />;
}
