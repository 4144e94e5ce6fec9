// Controls that open a figure's source sheet.
import { useState, type ReactElement } from 'react';

import type { Figure } from '@/domain/tax/figures/figure';

import type { Action } from './Button';
import { ListRow, type RowContentProps } from './ListRow';
import { SourceSheet } from './SourceSheet';
import { SummaryCard, type Statistic } from './SummaryCard';
import { Touchable, type TouchableProps } from './Touchable';

const SOURCE_HINT = 'Shows how this is worked out, and its source';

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
      renderControl={(openSheet) => (
        <ListRow {...rowProps} accessibility={{ accessibilityHint: SOURCE_HINT }} onPress={openSheet} />
      )}
    />
  );
}

export function SourceTouchable({
  figure,
  action,
  ...touchableProps
}: SourceProps & TouchableProps): ReactElement {
  return (
    <SourceControl
      figure={figure}
      action={action}
      renderControl={(openSheet) => (
        <Touchable {...touchableProps} accessibilityHint={SOURCE_HINT} onPress={openSheet} />
      )}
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
