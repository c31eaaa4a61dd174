import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getBusinessDate } from './date';

/** The first and last day, as `YYYY-MM-DD`. */
export interface Period {
  readonly start_date: string;
  readonly end_date: string;
}

/** Returns the month that is `monthOffset` months after the current one in Europe/Istanbul. */
export function getMonthPeriod(monthOffset: number): Period {
  const firstDay = addMonths(parseISO(getBusinessDate().slice(0, 7)), monthOffset);
  return {
    start_date: format(firstDay, 'yyyy-MM-dd'),
    end_date: format(endOfMonth(firstDay), 'yyyy-MM-dd'),
  };
}

/** Returns the year that is `yearOffset` years after the current one in Europe/Istanbul. */
export function getYearPeriod(yearOffset: number): Period {
  const year = Number(getBusinessDate().slice(0, 4)) + yearOffset;
  return { start_date: `${year}-01-01`, end_date: `${year}-12-31` };
}
