import type { Figure } from './figure';
import { describeHomeOffice } from './scheduleCFigures';
import { joinDetails } from '../../format';
import { computeHomeOfficeDeduction, type HomeOfficeDeduction } from '../homeOffice';

/** The rate times the area, before the months of use and the profit limit. */
export function describeFullHomeOffice({ squareFeet }: HomeOfficeDeduction): Figure {
  const figure = describeHomeOffice(computeHomeOfficeDeduction({ squareFeet, monthCount: 12 }, Infinity));
  return { ...figure, label: 'Deduction for a full year', caption: figure.steps[0]?.detail, role: undefined };
}

/** The amount that the tax uses, with the reasons that it is smaller. */
export function describeCountedHomeOffice(year: number, office: HomeOfficeDeduction): Figure {
  return {
    ...describeHomeOffice(office),
    label: `Counted in your ${year} tax`,
    caption: joinDetails(
      office.monthCount < 12 && `${office.monthCount} of 12 months`,
      office.deductionCents < office.proratedCents && 'Limited to your profit',
    ),
    role: 'total',
  };
}
