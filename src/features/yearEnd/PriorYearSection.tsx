import { Fragment, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { formatMoney, formatMonthDay } from '@/domain/format';
import { describeSafeHarbor } from '@/domain/tax/figures/safeHarborFigure';
import { JURISDICTION_LABELS, listPaymentPlans } from '@/domain/tax/quarterlies/installments';
import type { PriorYear } from '@/domain/tax/quarterlies/priorYear';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useToday } from '@/store/hooks';

function describeOrigin(priorYear: PriorYear, previousYear: number): string {
  switch (priorYear.origin) {
    case 'entered':
      return 'As you entered it';
    case 'computed':
      return `From your ${previousYear} books`;
    case 'unconfirmed':
      return `Your ${previousYear} books start on ${formatMonthDay(priorYear.firstEntryDate)}. Say if they hold the whole year.`;
    case 'unknown':
      return 'Add it from your return. It may lower your payments.';
  }
}

/** The previous year's tax that each safe harbor uses, with its origin. */
export function PriorYearSection({ yearEstimate }: { yearEstimate: YearEstimate }): ReactElement {
  const navigation = useAppNavigation();
  const plans = listPaymentPlans(useBooks(), yearEstimate, useToday());
  const { year } = yearEstimate;
  return (
    <Section
      title={`Safe harbor for ${year}`}
      isProminent
      footnote={`Your ${year - 1} tax can set the least you must pay for ${year} to avoid a penalty.`}
    >
      <ListCard>
        {plans.map((plan) => {
          const { priorYear } = plan.safeHarbor;
          const route = priorYear.origin === 'unconfirmed' ? 'Quarterlies' : 'TaxProfile';
          return (
            <Fragment key={plan.jurisdiction}>
              <ListRow
                title={`${JURISDICTION_LABELS[plan.jurisdiction]} tax for ${year - 1}`}
                titleVariant="body"
                subtitle={describeOrigin(priorYear, year - 1)}
                value={'taxCents' in priorYear ? formatMoney(priorYear.taxCents) : 'Unknown'}
                hasChevron
                onPress={() => navigation.navigate(route, { year })}
              />
              <FigureRow figure={describeSafeHarbor(plan)} />
            </Fragment>
          );
        })}
      </ListCard>
    </Section>
  );
}
