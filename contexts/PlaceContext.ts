import { requiredContext } from './requiredContext';

/** Which hall is open, and in which chat. The two differ while another hall is being visited. */
export interface Place {
  hallId: string;
  conversationId: string | null;
  /** Starts afresh in another hall, on its Hall screen. */
  switchHall(hallId: string, highlightedId?: string): void;
}

export const [PlaceContext, usePlace] = requiredContext<Place>('PlaceContext');
