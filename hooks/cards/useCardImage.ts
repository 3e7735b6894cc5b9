import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';

import { recentCardImage, requestCardImage } from '@/canvas/card.images';
import { cardKey, type Card, type CardImage } from '@/canvas/card.renderer';
import { PREVIEW_LIMIT } from '@/constants/card';
import { useServices } from '@/contexts/ServicesContext';

const pixelsFor = (points: number) =>
  Math.min(
    Math.round(points * Math.min(PixelRatio.get(), PREVIEW_LIMIT.density)),
    PREVIEW_LIMIT.width,
  );

/** A card drawn for a view `points` wide, or not yet at 0. Meanwhile it gives any size already drawn. */
export function useCardImage(card: Card, points: number) {
  const services = useServices();
  const key = cardKey(card);
  const width = pixelsFor(points);
  const [attempt, setAttempt] = useState(0);
  const [drawn, setDrawn] = useState<{ key: string; image: CardImage | null }>();
  const request = useEffectEvent((isWanted: () => boolean) =>
    requestCardImage(card, services, width, isWanted),
  );

  useEffect(() => {
    if (width <= 0) return;
    let isWanted = true;
    void request(() => isWanted)
      .catch(() => null)
      .then((image) => isWanted && setDrawn({ key, image }));
    return () => {
      isWanted = false;
    };
  }, [key, width, attempt]);

  const own = drawn?.key === key ? drawn.image : undefined;
  return {
    image: own ?? recentCardImage(key),
    hasFailed: own === null,
    retry: () => setAttempt((count) => count + 1),
  };
}
