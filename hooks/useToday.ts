import { millisecondsInSecond } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { today } from '@/rules/days';
import type { Day } from '@/types/quote';

// One timer set for midnight would be late after the phone has slept or changed time zone.
function watchClock(onTick: () => void) {
  const timer = setInterval(onTick, millisecondsInSecond);
  return () => clearInterval(timer);
}

/** For rendering, where the compiler would keep the first answer of `today()` past midnight. */
export const useToday = (): Day => useSyncExternalStore(watchClock, today);
