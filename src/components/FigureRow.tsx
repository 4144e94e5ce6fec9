import type { ReactElement } from 'react';

import { formatMoney } from '@/domain/format';
import { getDisplayedAmount, isProvisional, type Figure } from '@/domain/tax/figures/figure';

import { StatusLabel } from './Badge';
import type { Action } from './Button';
import { Icon } from './Icon';
import { SourceRow } from './SourceControls';

/** A tax figure that opens its source sheet. `action` is a button in that sheet. */
export function FigureRow({ figure, action }: { figure: Figure; action?: Action }): ReactElement {
  return (
    <SourceRow
      figure={figure}
      action={action}
      title={figure.label}
      titleVariant={figure.role === 'total' ? 'bodyStrong' : 'body'}
      subtitle={figure.caption}
      value={formatMoney(getDisplayedAmount(figure))}
      valueCaption={isProvisional(figure) && <StatusLabel label="Provisional" tone="accent" />}
      trailing={<Icon name="information-circle-outline" size={19} color="primary" />}
    />
  );
}
