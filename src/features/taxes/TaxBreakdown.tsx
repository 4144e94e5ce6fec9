import type { ReactElement } from 'react';

import type { Action } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import type { Figure } from '@/domain/tax/figures/figure';
import { describeSafeHarbor } from '@/domain/tax/figures/safeHarborFigure';
import { listTaxSections } from '@/domain/tax/figures/taxSections';
import { listPaymentPlans } from '@/domain/tax/quarterlies/installments';
import type { TaxReturn } from '@/domain/tax/taxReturn';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useToday } from '@/store/hooks';

/** Every line of the computation, each with its source sheet. */
export function TaxBreakdown({
  yearEstimate,
  taxReturn,
}: {
  yearEstimate: YearEstimate;
  taxReturn: TaxReturn;
}): ReactElement {
  const navigation = useAppNavigation();
  const plans = listPaymentPlans(useBooks(), yearEstimate, useToday());

  function getEntriesAction({ entries, label }: Figure): Action | undefined {
    if (!entries) return undefined;
    const filter = entries === 'income' ? { kind: entries } : { lineId: entries };
    return {
      label: 'See the entries',
      onPress: () => navigation.navigate('FilteredEntries', { title: label, filter }),
    };
  }

  return (
    <>
      {listTaxSections(yearEstimate, taxReturn).map(({ title, figures }) => (
        <Section key={title} title={title} isProminent>
          <ListCard>
            {figures.map((figure) => (
              <FigureRow key={figure.label} figure={figure} action={getEntriesAction(figure)} />
            ))}
          </ListCard>
        </Section>
      ))}
      {!yearEstimate.profile.isCaliforniaResident && (
        <Notice
          tone="neutral"
          title="State tax not included"
          message="Milepenny estimates state tax only for California. Your state may have its own income tax and due dates."
        />
      )}
      <Section title="Safe harbor" detail="Full year" isProminent>
        <ListCard>
          {plans.map((plan) => (
            <FigureRow
              key={plan.jurisdiction}
              figure={describeSafeHarbor(plan)}
              action={{ label: 'See Quarterlies', onPress: () => navigation.navigate('Quarterlies') }}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
