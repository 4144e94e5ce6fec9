import { createDepreciationSection, createHomeOfficeSection } from './assetSections';
import { createNotIncludedSection, createSourcesSection } from './closingSections';
import type { PacketDocument, PacketSource, Section } from './document';
import { createExpensesSection, createMileageSection } from './entrySections';
import { createK1Section, createPayersSection } from './incomeSections';
import { createScheduleCSection } from './scheduleCSection';
import { createCover, createSummarySection } from './summarySection';
import { createFederalSection, createPaymentsSection, createStateSection } from './taxSections';
import type { IsoDate } from '../../dates';
import type { Books } from '../../ledger/books';
import { listPaymentPlans } from '../../tax/quarterlies/installments';
import { getYearEstimate } from '../../tax/yearEstimate';
import { listPayerTotals } from '../../yearEnd/form1099s';

const SECTION_FACTORIES: readonly ((source: PacketSource) => Section)[] = [
  createScheduleCSection,
  createFederalSection,
  createStateSection,
  createPaymentsSection,
  createPayersSection,
  createDepreciationSection,
  createHomeOfficeSection,
  createK1Section,
  createMileageSection,
  createExpensesSection,
  createSourcesSection,
  createNotIncludedSection,
];

/** `names` are printed on the cover, without the blank ones. Throws a `RangeError` for a year without rates. */
export function createPacket(
  books: Books,
  year: number,
  today: IsoDate,
  names: readonly string[] = [],
): PacketDocument {
  const yearEstimate = getYearEstimate(books, year, today);
  if (!yearEstimate) throw new RangeError(`Cannot create a packet for year ${year}, which has no rate table`);
  const source = {
    books,
    yearEstimate,
    today,
    plans: listPaymentPlans(books, yearEstimate, today),
    payerTotals: listPayerTotals(books, year),
  };
  const sections = SECTION_FACTORIES.map((createSection) => createSection(source));
  return {
    cover: createCover(source, names),
    sections: [createSummarySection(source, sections), ...sections],
  };
}
