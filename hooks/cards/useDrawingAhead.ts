import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { drawAhead } from '@/canvas/card.exporter';
import { cardKey, type Card } from '@/canvas/card.renderer';
import { useServices } from '@/contexts/ServicesContext';

import { TRANSITION_MS } from '../useIsInSight';

/** By then the preview has slid in, and the screen under it has let go of its images. */
const DELAY_MS = TRANSITION_MS + 50;

/** Uses the time that someone spends looking at a card to draw it at full scale. */
export function useDrawingAhead(card: Card): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const key = cardKey(card);
  const draw = useEffectEvent(() => drawAhead(card, services));

  useEffect(() => {
    if (!isFocused) return;
    let callOff: (() => void) | undefined;
    const timer = setTimeout(() => (callOff = draw()), DELAY_MS);
    return () => {
      clearTimeout(timer);
      callOff?.();
    };
  }, [key, isFocused]);
}
