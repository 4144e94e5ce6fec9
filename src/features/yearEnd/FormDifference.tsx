import type { ReactElement } from 'react';

import { StatusLabel } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { formatMoney } from '@/domain/format';
import type { Cents } from '@/domain/money';

interface DifferenceProps {
  /** The form's amount minus the books'. */
  differenceCents: Cents;
}

export function DifferenceLabel({ differenceCents }: DifferenceProps): ReactElement {
  if (differenceCents === 0) return <StatusLabel tone="positive" icon="checkmark-circle" label="Matches" />;
  return (
    <StatusLabel tone="accent" icon="alert-circle" label={`${formatMoney(Math.abs(differenceCents))} off`} />
  );
}

export function DifferenceNotice({ differenceCents }: DifferenceProps): ReactElement {
  if (differenceCents === 0) {
    return (
      <Notice
        tone="positive"
        icon="checkmark-circle-outline"
        message="The form matches your books to the cent."
      />
    );
  }
  return (
    <Notice
      tone="accent"
      icon="alert-circle-outline"
      title={`The form shows ${formatMoney(Math.abs(differenceCents))} ${differenceCents > 0 ? 'more' : 'less'}`}
      message={
        differenceCents > 0
          ? 'Look for a payment you didn’t log, fees taken out before you were paid, or a check sent in late December.'
          : 'Look for a payment logged twice, or one made by card or app, which goes on a 1099-K. All of it is still income.'
      }
    />
  );
}
