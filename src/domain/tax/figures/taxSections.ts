import type { TaxReturn } from '../taxReturn';
import type { YearEstimate } from '../yearEstimate';
import { listCaliforniaFigures } from './californiaFigures';
import { listFederalIncomeFigures } from './federalIncomeFigures';
import { listFederalTaxFigures } from './federalTaxFigures';
import type { FigureSection } from './figure';
import { listScheduleCFigures } from './scheduleCFigures';

/** Returns the whole computation, in order, for `taxReturn`: the estimate's `soFar` or `fullYear`. */
export function listTaxSections(yearEstimate: YearEstimate, taxReturn: TaxReturn): FigureSection[] {
  return [
    { title: 'Schedule C', figures: listScheduleCFigures(yearEstimate, taxReturn) },
    { title: 'Federal income', figures: listFederalIncomeFigures(taxReturn.estimate) },
    { title: 'Federal tax', figures: listFederalTaxFigures(taxReturn.estimate) },
    { title: 'California', figures: listCaliforniaFigures(taxReturn) },
  ].filter((section) => section.figures.length > 0);
}
