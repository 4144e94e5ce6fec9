import { useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import type { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { summarizeImport, type ImportSummary } from '@/domain/capture/bank/imports';
import { formatCount, formatInteger } from '@/domain/format';
import { useDraftActions } from '@/features/drafts/useDraftActions';
import { useQuotaLabel } from '@/features/plans/useQuotaLabel';
import { useAppNavigation } from '@/navigation/hooks';
import { removeImport } from '@/store/commands/bankImports';
import { useAppStore, useBooks } from '@/store/hooks';

import { formatDateRange } from './messages';

function describeRemoval({ readyIds, incompleteCount, confirmedCount }: ImportSummary): string {
  const draftCount = readyIds.length + incompleteCount;
  const parts = [
    draftCount > 0 && formatCount(draftCount, 'draft'),
    confirmedCount > 0 &&
      `${formatCount(confirmedCount, 'confirmed entry', 'confirmed entries')}, with any changes you’ve made`,
  ];
  return `This removes ${parts.filter(Boolean).join(' and ') || 'the import'}. You can import the file again.`;
}

function ImportCounts({ summary }: { summary: ImportSummary }): ReactElement {
  const navigation = useAppNavigation();
  const openDrafts = (): void => navigation.navigate('Drafts');
  const { readyIds, incompleteCount, confirmedCount } = summary;
  return (
    <ListCard>
      {readyIds.length > 0 && (
        <ListRow
          icon="file-tray-full-outline"
          title="Ready to confirm"
          value={formatInteger(readyIds.length)}
          hasChevron
          onPress={openDrafts}
        />
      )}
      {incompleteCount > 0 && (
        <ListRow
          icon="pricetag-outline"
          tone="accent"
          title="Need more details"
          value={formatInteger(incompleteCount)}
          hasChevron
          onPress={openDrafts}
        />
      )}
      <ListRow
        icon="book-outline"
        tone="positive"
        title="In your books"
        value={formatInteger(confirmedCount)}
      />
    </ListCard>
  );
}

type Guard = ReturnType<typeof useDoubleTapGuard>;

function ResultFooter({ readyIds, guard }: { readyIds: readonly string[]; guard: Guard }): ReactElement {
  const navigation = useAppNavigation();
  const { confirm } = useDraftActions();
  const quotaLabel = useQuotaLabel('expensesConfirmed');
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmReadyDrafts(): Promise<void> {
    setIsConfirming(true);
    await confirm(readyIds);
    setIsConfirming(false);
  }

  return (
    <>
      {readyIds.length > 0 ? (
        <Button
          label={`Confirm ${formatCount(readyIds.length, 'draft')}`}
          icon="checkmark"
          isBusy={isConfirming}
          onPress={() => guard(confirmReadyDrafts)}
        />
      ) : (
        <Button label="Done" onPress={() => guard(navigation.goBack)} />
      )}
      {readyIds.length > 0 && quotaLabel && <Caption align="center">{quotaLabel}</Caption>}
    </>
  );
}

interface ImportResultStepProps {
  importId: string;
  guard: Guard;
  onRestart: () => void;
}

export function ImportResultStep({ importId, guard, onRestart }: ImportResultStepProps): ReactElement {
  const store = useAppStore();
  const books = useBooks();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  const [isConfirmingUndo, setIsConfirmingUndo] = useState(false);
  const summary = useMemo(() => summarizeImport(books, importId), [books, importId]);

  async function undoImport(): Promise<void> {
    const undo = await runWrite(() => removeImport(store, importId));
    if (undo) showUndoToast('Import removed', undo);
  }

  if (!summary) {
    return (
      <Screen title="Your import">
        <EmptyState
          icon="arrow-undo-outline"
          title="Import undone"
          message="Its drafts and entries are gone. Everything else is as it was."
          action={{ label: 'Import a file', onPress: onRestart }}
        />
      </Screen>
    );
  }

  const hasDrafts = summary.readyIds.length + summary.incompleteCount > 0;
  return (
    <Screen title="Your import" footer={<ResultFooter readyIds={summary.readyIds} guard={guard} />}>
      <EmptyState
        icon={hasDrafts ? 'document-text-outline' : 'checkmark-done-outline'}
        tone={hasDrafts ? 'primary' : 'positive'}
        title={`${formatCount(summary.rowCount, 'row')} imported`}
        message={`${formatDateRange(summary.dateRange)}.${hasDrafts ? ' Drafts count once you confirm them.' : ''}`}
      />
      <ImportCounts summary={summary} />
      <ListCard>
        <ListRow icon="add-outline" title="Import another file" hasChevron onPress={onRestart} />
        <ListRow
          icon="arrow-undo-outline"
          tone="negative"
          title="Undo this import"
          titleColor="negative"
          onPress={() => setIsConfirmingUndo(true)}
        />
      </ListCard>
      {isConfirmingUndo && (
        <ConfirmSheet
          title="Undo this import?"
          message={describeRemoval(summary)}
          confirmLabel="Undo import"
          isDestructive
          onConfirm={undoImport}
          onClose={() => setIsConfirmingUndo(false)}
        />
      )}
    </Screen>
  );
}
