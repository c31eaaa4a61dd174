import { getMonthPeriod, getYearPeriod } from './period';

test('the month before 31 March is all of February', () => {
  jest.useFakeTimers({ now: new Date('2028-03-31T09:00:00Z') });

  expect(getMonthPeriod(-1)).toEqual({ start_date: '2028-02-01', end_date: '2028-02-29' });
});

test('the year changes at midnight in Istanbul', () => {
  jest.useFakeTimers({ now: new Date('2026-12-31T21:00:00Z') });

  expect(getYearPeriod(0)).toEqual({ start_date: '2027-01-01', end_date: '2027-12-31' });
});
