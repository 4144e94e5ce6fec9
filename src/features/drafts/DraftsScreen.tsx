import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useShowToast } from '@/components/overlays';
import { CONTENT_PADDING, Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { listPendingDrafts } from '@/domain/ledger/drafts';
import type { Draft } from '@/domain/ledger/records';
import { useQuotaLabel } from '@/features/plans/useQuotaLabel';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { DraftCard, SelectableDraftCard } from './DraftCard';
import { useDraftActions } from './useDraftActions';

function toggleMember(ids: ReadonlySet<string>, id: string): Set<string> {
  const toggledIds = new Set(ids);
  if (!toggledIds.delete(id)) toggledIds.add(id);
  return toggledIds;
}

export function DraftsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const drafts = listPendingDrafts(useBooks());
  const quotaLabel = useQuotaLabel('expensesConfirmed');
  const actions = useDraftActions();
  const showToast = useShowToast();
  // After a card leaves, the next one moves under the finger, so one guard covers the whole list.
  const guard = useDoubleTapGuard();
  // Null outside selection mode.
  const [selection, setSelection] = useState<ReadonlySet<string> | null>(null);

  if (drafts.length === 0) {
    return (
      <Screen title="Drafts">
        <EmptyState
          icon="checkmark-done-outline"
          tone="positive"
          title="All caught up"
          message="What you say, scan or import waits here until you confirm it."
          action={{ label: 'Done', onPress: navigation.goBack }}
          secondaryAction={{ label: 'Say another', onPress: () => navigation.replace('Voice') }}
        />
      </Screen>
    );
  }

  // Confirming a conflict overwrites a newer edit, so each is decided on its own.
  const selectableDrafts = drafts.filter((draft) => draft.kind !== 'conflict');
  const selectedIds = selectableDrafts.filter((draft) => selection?.has(draft.id)).map((draft) => draft.id);
  const isAllSelected = selectedIds.length === selectableDrafts.length;

  function applyToSelection(action: (draftIds: string[]) => Promise<void>): void {
    if (selectedIds.length === 0)
      return showToast({ message: 'Select at least one draft first.', isError: true });
    guard(() => action(selectedIds).then(() => setSelection(null)));
  }

  function renderDraft({ item: draft }: { item: Draft }): ReactElement {
    return (
      <View style={styles.item}>
        {selection ? (
          <SelectableDraftCard
            draft={draft}
            isSelected={selection.has(draft.id)}
            onToggle={() => setSelection(toggleMember(selection, draft.id))}
          />
        ) : (
          <DraftCard
            draft={draft}
            onEdit={() => actions.edit(draft)}
            onConfirm={() => guard(() => actions.confirm([draft.id]))}
            onDiscard={() => guard(() => actions.discard([draft.id]))}
          />
        )}
      </View>
    );
  }

  const listHeader = selection ? (
    <Button
      label={isAllSelected ? 'Select none' : `Select all ${selectableDrafts.length}`}
      variant="plain"
      onPress={() => setSelection(new Set(isAllSelected ? [] : selectableDrafts.map((draft) => draft.id)))}
    />
  ) : (
    <Caption align="center" style={styles.item}>
      Swipe right to confirm, left to discard.
    </Caption>
  );
  const showsQuota = quotaLabel !== undefined && drafts.some((draft) => draft.kind === 'expense');
  const footer = (selection || showsQuota) && (
    <>
      {selection && (
        <View style={styles.buttons}>
          <Button
            label={`Discard ${selectedIds.length}`}
            variant="destructive"
            style={styles.button}
            onPress={() => applyToSelection(actions.discard)}
          />
          <Button
            label={`Confirm ${selectedIds.length}`}
            style={styles.button}
            onPress={() => applyToSelection(actions.confirm)}
          />
        </View>
      )}
      {showsQuota && <Caption align="center">{quotaLabel}</Caption>}
    </>
  );
  return (
    <Screen
      title="Drafts"
      isScrollable={false}
      footer={footer}
      headerAction={
        (selection || selectableDrafts.length > 0) && (
          <Button
            label={selection ? 'Cancel' : 'Select'}
            variant="plain"
            onPress={() => setSelection(selection ? null : new Set())}
          />
        )
      }
    >
      <FlashList
        data={selection ? selectableDrafts : drafts}
        renderItem={renderDraft}
        keyExtractor={(draft) => draft.id}
        getItemType={(draft) => draft.kind}
        ListHeaderComponent={listHeader}
        contentContainerStyle={CONTENT_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
