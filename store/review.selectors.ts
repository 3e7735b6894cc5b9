import { fitInOneQuote } from '@/rules/paste/joining';
import { indexOfHall, isAmongAll, isAside, judgeRows } from '@/rules/paste/review';

import { createSelector } from './hall.selectors';

const selectHallIndex = createSelector([(state) => state.hall.quotes], indexOfHall);

export const selectReview = createSelector(
  [(state) => state.review.rows, selectHallIndex],
  (rows, hall) => {
    const all = judgeRows(rows, hall);
    const unskipped = all
      .filter(({ row, wasAdded }) => !wasAdded && (row.choice ?? !isAside(row)))
      .map(({ row }) => row);
    return {
      all,
      flagged: all.filter(({ cause }) => cause),
      selected: all.filter(({ isSelected }) => isSelected).map(({ row }) => row),
      isAllSelected: all.every((judged) => judged.isSelected || !isAmongAll(judged)),
      /** What "Keep as one quote" would join, if it is short enough. */
      joinable: fitInOneQuote(unskipped) ? unskipped : null,
    };
  },
);
