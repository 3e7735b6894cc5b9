import { requiredContext } from './requiredContext';

/** What a hall shows first: a quote that was just saved to it, or a pasted list that is meant for it. */
export interface Arrival {
  savedId?: string;
  list?: string;
}

/** Which hall is open, and in which chat. The two differ while another hall is being visited. */
interface Place {
  hallId: string;
  conversationId: string | null;
  arrival: Arrival;
  /** Starts afresh in another hall. */
  switchHall(hallId: string, arrival?: Arrival): void;
}

export const [PlaceContext, usePlace] = requiredContext<Place>('PlaceContext');
