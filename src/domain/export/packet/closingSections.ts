import { createListTable, createTextColumn, type PacketSource, type Section } from './document';
import { joinDetails } from '../../format';
import { listDistinctSources } from '../../tax/figures/figure';
import { describeSafeHarbor } from '../../tax/figures/safeHarborFigure';
import { listTaxSections } from '../../tax/figures/taxSections';
import { DISCLAIMER, NOT_INCLUDED_ITEMS } from '../../tax/notIncluded';
import { getRates } from '../../tax/rates';
import { getReportingThreshold } from '../../yearEnd/form1099s';

export function createNotIncludedSection(): Section {
  return {
    title: 'Not included',
    introduction: 'If any of these apply, the return will differ from this estimate.',
    tables: [
      createListTable(NOT_INCLUDED_ITEMS),
      createListTable(
        [
          {
            text: DISCLAIMER,
            detail:
              'Milepenny prepared this packet from the entries that the taxpayer confirmed, and has not verified them.',
          },
        ],
        'Disclaimer',
      ),
    ],
  };
}

export function createSourcesSection({ yearEstimate, plans }: PacketSource): Section {
  const { year, soFar } = yearEstimate;
  const figures = [
    ...listTaxSections(yearEstimate, soFar).flatMap((section) => section.figures),
    ...plans.map(describeSafeHarbor),
  ];
  const sources = new Set([
    ...listDistinctSources(figures),
    ...plans.map((plan) => getRates(year)[plan.jurisdiction].dueDates.source),
    getReportingThreshold(year).source,
  ]);
  const rows = [...sources].map(({ title, citation, url, provisionalReason }) => ({
    cells: [
      { text: joinDetails(title, provisionalReason && 'Provisional'), detail: provisionalReason },
      { text: citation, detail: url },
    ],
  }));
  return {
    title: 'Sources',
    tables: [{ columns: [createTextColumn('Rule or rate', 38), createTextColumn('Authority', 62)], rows }],
  };
}
