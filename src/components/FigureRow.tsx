import { useState, type ReactElement } from 'react';

import { formatMoney } from '@/domain/format';
import { getDisplayedAmount, isProvisional, type Figure } from '@/domain/tax/figures/figure';

import { StatusLabel } from './Badge';
import type { Action } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SourceSheet } from './SourceSheet';

/** A tax figure that opens its source sheet. `action` is a button in that sheet. */
export function FigureRow({ figure, action }: { figure: Figure; action?: Action }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={figure.label}
        titleVariant={figure.role === 'total' ? 'bodyStrong' : 'body'}
        subtitle={figure.caption}
        value={formatMoney(getDisplayedAmount(figure))}
        valueCaption={isProvisional(figure) && <StatusLabel label="Provisional" tone="accent" />}
        trailing={<Icon name="information-circle-outline" size={19} color="primary" />}
        accessibility={{ accessibilityHint: 'Shows how this is worked out, and its source' }}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SourceSheet figure={figure} action={action} onClose={() => setIsOpen(false)} />}
    </>
  );
}
