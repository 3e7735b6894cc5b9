import { format } from 'date-fns/format';

export type CalendarView = 'days' | 'months' | 'years';

interface CalendarPage {
  /** The first day of each cell on the page that holds `month`. */
  rowsOf(month: Date): (Date | null)[][];
  titleOf(month: Date): string;
  cellPattern: string;
  /** Tells a cell from every other in its view. */
  namePattern: string;
  pageName: string;
  monthsInPage: number;
  opens?: CalendarView;
}

const YEARS_IN_PAGE = 12;

const grid = <Cell>(rows: number, columns: number, cellAt: (index: number) => Cell) =>
  Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => cellAt(row * columns + column)),
  );

/** Pages count back from this year, so the latest one holds no future years. */
function firstYearInPage(month: Date) {
  const thisYear = new Date().getFullYear();
  const pagesBack = Math.floor((thisYear - month.getFullYear()) / YEARS_IN_PAGE);
  return thisYear - (pagesBack + 1) * YEARS_IN_PAGE + 1;
}

export const CALENDAR_VIEWS: Record<CalendarView, CalendarPage> = {
  days: {
    rowsOf: (month) =>
      grid(6, 7, (index) => {
        const date = new Date(month.getFullYear(), month.getMonth(), index - month.getDay() + 1);
        return date.getMonth() === month.getMonth() ? date : null;
      }),
    titleOf: (month) => format(month, 'MMMM yyyy'),
    cellPattern: 'd',
    namePattern: 'MMMM d, yyyy',
    pageName: 'month',
    monthsInPage: 1,
  },
  months: {
    rowsOf: (month) => grid(4, 3, (index) => new Date(month.getFullYear(), index)),
    titleOf: (month) => format(month, 'yyyy'),
    cellPattern: 'MMM',
    namePattern: 'MMMM yyyy',
    pageName: 'year',
    monthsInPage: 12,
    opens: 'days',
  },
  years: {
    rowsOf: (month) => grid(4, 3, (index) => new Date(firstYearInPage(month) + index, 0)),
    titleOf: (month) =>
      `${firstYearInPage(month)} to ${firstYearInPage(month) + YEARS_IN_PAGE - 1}`,
    cellPattern: 'yyyy',
    namePattern: 'yyyy',
    pageName: 'years',
    monthsInPage: 12 * YEARS_IN_PAGE,
    opens: 'months',
  },
};
