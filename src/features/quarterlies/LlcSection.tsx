import type { ComponentProps, ReactElement } from 'react';

import { StatusLabel } from '@/components/Badge';
import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { SourceRow } from '@/components/SourceControls';
import { useWriteAction } from '@/components/useWriteAction';
import type { IsoDate } from '@/domain/dates';
import { formatShortMoney } from '@/domain/format';
import { describeLlcCharge } from '@/domain/tax/figures/llcFigures';
import {
  createLlcPayload,
  findLlcDraft,
  listLlcCharges,
  type LlcCharge,
} from '@/domain/tax/quarterlies/llcCharges';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useAppNavigation } from '@/navigation/hooks';
import { addDraft } from '@/store/commands/drafts';
import { useAppStore, useToday } from '@/store/hooks';

function getStatusLabel(charge: LlcCharge, today: IsoDate): ComponentProps<typeof StatusLabel> {
  if (charge.amountCents === 0) return { label: 'Nothing due', icon: 'remove-circle' };
  if (charge.outstandingCents === 0) return { label: 'Recorded', icon: 'checkmark-circle', tone: 'positive' };
  const label = charge.recordedCents > 0 ? 'Partly recorded' : 'Not recorded';
  const isPastDue = charge.dueDate !== null && today > charge.dueDate;
  return isPastDue
    ? { label, icon: 'alert-circle', tone: 'negative' }
    : { label, icon: 'time', tone: 'accent' };
}

export function LlcSection({ yearEstimate }: { yearEstimate: YearEstimate }): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const today = useToday();
  const charges = listLlcCharges(yearEstimate);
  if (charges.length === 0) return null;

  async function reviewExpense(charge: LlcCharge): Promise<void> {
    const payload = createLlcPayload(charge, yearEstimate.year, today);
    const draft =
      findLlcDraft(store.getState().books, payload) ??
      (await runWrite(() => addDraft(store, { kind: 'expense', source: 'manual', payload })));
    if (draft) navigation.navigate('ExpenseForm', { id: draft.id });
  }

  return (
    <Section
      title="California LLC"
      footnote="Paid apart from your installments, and not in the amount at the top. Record each as an expense to deduct it."
    >
      <ListCard>
        {charges.map((charge) => {
          const figure = describeLlcCharge(yearEstimate, charge);
          const action = { label: 'Record as an expense', onPress: () => reviewExpense(charge) };
          return (
            <SourceRow
              key={charge.categoryId}
              figure={figure}
              action={charge.outstandingCents > 0 ? action : undefined}
              title={figure.label}
              subtitle={figure.caption}
              value={formatShortMoney(charge.amountCents)}
              valueCaption={<StatusLabel {...getStatusLabel(charge, today)} />}
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
