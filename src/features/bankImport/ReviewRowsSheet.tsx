import type { ReactElement } from 'react';

import { SHEET_ROWS_STYLE } from '@/components/BottomSheet';
import { RowGroup } from '@/components/Card';
import { useCategoryOptions } from '@/components/CategorySheet';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/OptionSheet';
import { SectionHeader } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import { setCategory, setEntryKind, setPayeeRule, toggleRows } from '@/domain/capture/bank/reviewEdits';
import type { Review, ReviewRow } from '@/domain/capture/bank/reviewRows';
import { getDateRange, getYear } from '@/domain/dates';
import { formatCount } from '@/domain/format';
import { sumBy } from '@/domain/money';

import { describeAmount, explainRow, getRowTitle } from './describeRows';
import { formatDateRange } from './messages';

/** Money in that is an expense is a refund from a seller, and money out that is income is one to a payer. */
function listKindOptions(rows: readonly ReviewRow[]): { value: ReviewRow['entryKind']; label: string }[] {
  const isMoneyIn = sumBy(rows, (row) => row.amountCents) > 0;
  return [
    isMoneyIn ? { value: 'income', label: 'Income' } : { value: 'expense', label: 'Expense' },
    isMoneyIn ? { value: 'expense', label: 'Refund' } : { value: 'income', label: 'Refund I gave' },
    { value: null, label: 'Transfer' },
  ];
}

interface ReviewRowsSheetProps {
  review: Review;
  /** One row, or a payee's group. */
  rows: readonly ReviewRow[];
  onChange: (review: Review) => void;
  onShowRows: () => void;
  onClose: () => void;
}

/** Lists the categories directly, so that categorizing a payee takes two taps. */
export function ReviewRowsSheet({
  review,
  rows,
  onChange,
  onShowRows,
  onClose,
}: ReviewRowsSheetProps): ReactElement {
  const firstRow = rows[0]!;
  const categoryOptions = useCategoryOptions(getYear(firstRow.date));
  const isGroup = rows.length > 1;
  const isExpense = firstRow.entryKind === 'expense';
  const explanation = !isGroup || firstRow.entryKind === null ? explainRow(firstRow) : null;
  const hasOneCategory = rows.every((row) => row.categoryId === firstRow.categoryId);
  return (
    <OptionSheet
      title={getRowTitle(firstRow)}
      options={isExpense ? categoryOptions : []}
      selectedValue={(hasOneCategory && firstRow.categoryId) || ''}
      onSelect={(categoryId) => onChange(setCategory(review, rows, categoryId))}
      onClose={onClose}
    >
      <RowGroup style={SHEET_ROWS_STYLE}>
        <ListRow
          title={isGroup ? `Show ${formatCount(rows.length, 'row')}` : formatDateRange(getDateRange(rows))}
          titleColor={isGroup ? 'primary' : 'text'}
          subtitle={isGroup ? formatDateRange(getDateRange(rows)) : firstRow.description}
          {...describeAmount(sumBy(rows, (row) => row.amountCents))}
          hasChevron={isGroup}
          onPress={isGroup ? onShowRows : undefined}
        />
      </RowGroup>
      {explanation && <Notice tone={firstRow.match ? 'accent' : 'primary'} message={explanation} />}
      <SegmentedControl
        options={listKindOptions(rows)}
        value={firstRow.entryKind}
        onChange={(entryKind) => onChange(setEntryKind(review, rows, entryKind))}
      />
      {firstRow.entryKind !== null && (
        <RowGroup style={SHEET_ROWS_STYLE}>
          <SwitchRow
            title="Include in this import"
            isOn={rows.some((row) => row.isSelected)}
            onChange={() => onChange(toggleRows(review, rows))}
          />
          {isExpense && firstRow.payee !== '' && (
            <SwitchRow
              title="Make it a rule"
              subtitle="Always use this payee’s category"
              isOn={review.rulePayees.includes(firstRow.payee)}
              onChange={(hasRule) => onChange(setPayeeRule(review, firstRow, hasRule))}
            />
          )}
        </RowGroup>
      )}
      {isExpense && <SectionHeader title="Category" />}
    </OptionSheet>
  );
}
