// Controls that open a figure's source sheet, for layouts that `FigureRow` does not cover.
import { useState, type ReactElement } from 'react';

import type { Figure } from '@/domain/tax/figures/figure';

import type { Action } from './Button';
import { ListRow, type RowContentProps } from './ListRow';
import { SourceSheet } from './SourceSheet';
import { SummaryCard, type Statistic } from './SummaryCard';

interface SourceProps {
  figure: Figure;
  /** A button in the sheet. */
  action?: Action;
}

/** `renderControl` receives the function that opens the sheet. */
export function SourceControl({
  renderControl,
  ...sheetProps
}: SourceProps & { renderControl: (openSheet: () => void) => ReactElement }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {renderControl(() => setIsOpen(true))}
      {isOpen && <SourceSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function SourceRow({ figure, action, ...rowProps }: SourceProps & RowContentProps): ReactElement {
  return (
    <SourceControl
      figure={figure}
      action={action}
      renderControl={(openSheet) => <ListRow {...rowProps} onPress={openSheet} />}
    />
  );
}

export function FigureCard({
  figure,
  statistics,
}: {
  figure: Figure;
  statistics?: readonly Statistic[];
}): ReactElement {
  return (
    <SourceControl
      figure={figure}
      renderControl={(openSheet) => (
        <SummaryCard
          label={figure.label}
          amountCents={figure.amountCents}
          caption={figure.caption}
          statistics={statistics}
          actionIcon="information-circle-outline"
          onPress={openSheet}
        />
      )}
    />
  );
}
