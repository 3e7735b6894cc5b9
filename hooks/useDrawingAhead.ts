import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { drawAhead } from '@/canvas/card.exporter';
import { cardKey, type Card } from '@/canvas/card.renderer';
import { useServices } from '@/contexts/ServicesContext';

/** Lets the preview be drawn and shown first. */
const HEAD_START_MS = 250;

/** Uses the time that someone spends looking at a card to draw it at full scale. */
export function useDrawingAhead(card: Card): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const key = cardKey(card);
  const draw = useEffectEvent(() => drawAhead(card, services));

  useEffect(() => {
    if (!isFocused) return;
    let callOff: (() => void) | undefined;
    const timer = setTimeout(() => (callOff = draw()), HEAD_START_MS);
    return () => {
      clearTimeout(timer);
      callOff?.();
    };
  }, [key, isFocused]);
}
