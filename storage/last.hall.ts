import { FIRST_HALL_ID } from '@/rules/halls';

import type { GuardedCell } from './guarded.cell';
import type { HallStorage } from './hall.storage';

/** The hall to open when the host identifies no conversation. */
export function createLastHall(cell: GuardedCell<string>, halls: HallStorage) {
  const read = async () => (await cell.read()).value ?? FIRST_HALL_ID;
  return {
    async recall(): Promise<string> {
      const hallId = await read();
      return (await halls.peek(hallId)) ? hallId : FIRST_HALL_ID;
    },
    async remember(hallId: string): Promise<void> {
      if ((await read()) !== hallId) await cell.write(hallId);
    },
  };
}
