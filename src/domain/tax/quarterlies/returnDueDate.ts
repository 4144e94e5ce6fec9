import { toLocalDate, type IsoDate } from '../../dates';
import type { Jurisdiction, Source } from '../rates/types';

/**
 * The due day in April, by the weekday of April 15, from Sunday. Emancipation Day, April 16, is a legal
 * holiday that is observed on the nearest weekday.
 */
const DUE_DAY_BY_WEEKDAY = [17, 15, 15, 15, 15, 18, 18];

export const RETURN_DUE_DATE_SOURCES: Record<Jurisdiction, Source> = {
  federal: {
    title: 'Federal return due date',
    citation: 'Internal Revenue Code §6072(a), 6151(a) and 7503',
    url: 'https://uscode.house.gov/us/usc/t26/s6072/',
  },
  california: {
    title: 'California return due date',
    citation: 'Revenue and Taxation Code §18566 and 19001',
    url: 'https://leginfo.legislature.ca.gov/faces/codes_displaySection.xhtml?lawCode=RTC&sectionNum=18566.',
  },
};

/** Returns the date on which the return and the balance for `taxYear` are due. */
export function getReturnDueDate(taxYear: number): IsoDate {
  const april = `${taxYear + 1}-04`;
  return `${april}-${DUE_DAY_BY_WEEKDAY[toLocalDate(`${april}-15`).getDay()]}`;
}
