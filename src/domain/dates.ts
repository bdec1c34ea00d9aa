import dayjs from 'dayjs';

/** A calendar date as `YYYY-MM-DD`, so string order equals date order. */
export type IsoDate = string;

const DAY_MILLISECONDS = 24 * 60 * 60 * 1000;
// South Africa has no daylight saving, and time zone data is unreliable on Hermes.
const SAST_OFFSET_MILLISECONDS = 2 * 60 * 60 * 1000;

/** Returns the date in South Africa, by which catalogue windows open and close. */
export function getSastDate(instant: Date): IsoDate {
  return new Date(instant.getTime() + SAST_OFFSET_MILLISECONDS).toISOString().slice(0, 10);
}

/** Returns the date in the phone's time zone, by which the user's own deadlines fall. */
export function getLocalDate(instant: Date): IsoDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

export function getLocalInstant(date: IsoDate, hour: number): Date {
  return dayjs(date).hour(hour).toDate();
}

export function splitIsoDate(date: IsoDate): {year: number; month: number; day: number} {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8)),
  };
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  // A date-only string parses as UTC, where every day has the same length.
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MILLISECONDS;
}

export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return getLocalDate(dayjs(date).add(yearCount, 'year').toDate());
}

/** Returns the first anniversary of `date` that falls on or after `today`. */
export function getNextAnniversary(date: IsoDate, today: IsoDate): IsoDate {
  const yearCount = splitIsoDate(today).year - splitIsoDate(date).year;
  const anniversary = addYears(date, yearCount);
  return anniversary >= today ? anniversary : addYears(date, yearCount + 1);
}
