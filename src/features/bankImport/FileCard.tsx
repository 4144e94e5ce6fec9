import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { BottomSheet, SHEET_ROWS_STYLE } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Card, RowGroup } from '@/components/Card';
import { ListRow, RowContent } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { isUnreadable, type SkippedRow } from '@/domain/capture/bank/transactions';
import { getDateRange, type IsoDate } from '@/domain/dates';
import { formatCount, joinDetails } from '@/domain/format';

import { formatDateRange, SKIP_REASON_LABELS } from './messages';

const PAGE_SIZE = 50;

interface FileCardProps {
  name: string;
  rows: readonly { date: IsoDate }[];
  children?: ReactNode;
}

export function FileCard({ name, rows, children }: FileCardProps): ReactElement {
  const subtitle = useMemo(
    () =>
      joinDetails(formatCount(rows.length, 'row'), rows.length > 0 && formatDateRange(getDateRange(rows))),
    [rows],
  );
  return (
    <Card>
      <RowContent icon="document-text-outline" title={name} subtitle={subtitle} isSingleLine />
      {children}
    </Card>
  );
}

function SkippedRowsSheet({
  rows,
  onClose,
}: {
  rows: readonly SkippedRow[];
  onClose: () => void;
}): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const sortedRows = [...rows.filter(isUnreadable), ...rows.filter((row) => !isUnreadable(row))];
  return (
    <BottomSheet title="Lines left out" onClose={onClose}>
      <Text color="textSecondary">
        If one of these belongs in your books, check the columns or add it by hand.
      </Text>
      <RowGroup style={SHEET_ROWS_STYLE}>
        {sortedRows.slice(0, visibleCount).map((row) => (
          <ListRow
            key={row.lineNumber}
            title={`Line ${row.lineNumber}: ${SKIP_REASON_LABELS[row.reason]}`}
            titleColor={isUnreadable(row) ? 'accent' : 'text'}
            subtitle={row.text}
          />
        ))}
      </RowGroup>
      {rows.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </BottomSheet>
  );
}

/** Warns of unreadable lines. Lines that are not transactions get only a link. */
export function SkippedRowsNotice({ rows }: { rows: readonly SkippedRow[] }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  const unreadableCount = rows.filter(isUnreadable).length;
  const openSheet = (): void => setIsOpen(true);
  if (rows.length === 0) return null;
  return (
    <>
      {unreadableCount > 0 ? (
        <Notice
          tone="accent"
          icon="warning-outline"
          message={`${formatCount(unreadableCount, 'line')} can’t be read and won’t be imported.`}
          actions={[{ label: 'See why', onPress: openSheet }]}
        />
      ) : (
        <Button
          label={`${formatCount(rows.length, 'line isn’t a transaction', 'lines aren’t transactions')}`}
          variant="plain"
          onPress={openSheet}
        />
      )}
      {isOpen && <SkippedRowsSheet rows={rows} onClose={() => setIsOpen(false)} />}
    </>
  );
}
