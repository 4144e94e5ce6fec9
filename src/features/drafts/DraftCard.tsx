import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { SelectionMark } from '@/components/ChoiceRow';
import { Touchable } from '@/components/Touchable';
import { useWriteAction } from '@/components/useWriteAction';
import { formatMoney } from '@/domain/format';
import type { Draft, EntryDraft } from '@/domain/ledger/records';
import type { Cents } from '@/domain/money';
import { ConflictComparison } from '@/features/cloud/ConflictComparison';
import { updateDraft } from '@/store/commands/drafts';
import { useAppStore, useBooks } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { DraftSummary } from './DraftSummary';
import { SwipeActions } from './SwipeActions';
import { summarizeDrafts } from './useDraftActions';

function DraftContent({ draft }: { draft: Draft }): ReactElement {
  return draft.kind === 'conflict' ? <ConflictComparison draft={draft} /> : <DraftSummary draft={draft} />;
}

function AlternativeAmounts({
  draft,
}: {
  draft: Extract<EntryDraft, { kind: 'expense' }>;
}): ReactElement | null {
  const store = useAppStore();
  const runWrite = useWriteAction();
  const amounts =
    draft.alternativeAmountsCents?.filter((amountCents) => amountCents !== draft.payload.amountCents) ?? [];
  const selectAmount = (amountCents: Cents): unknown =>
    runWrite(() =>
      updateDraft(store, draft.id, { kind: 'expense', payload: { ...draft.payload, amountCents } }),
    );
  if (amounts.length === 0) return null;
  return (
    <ChipGroup>
      {amounts.map((amountCents) => (
        <Chip
          key={amountCents}
          label={`Use ${formatMoney(amountCents)}`}
          isLink
          onPress={() => selectAmount(amountCents)}
        />
      ))}
    </ChipGroup>
  );
}

interface DraftCardProps {
  draft: Draft;
  onEdit: () => void;
  onConfirm: () => void;
  onDiscard: () => void;
}

export function DraftCard({ draft, onEdit, onConfirm, onDiscard }: DraftCardProps): ReactElement {
  const summary = summarizeDrafts(useBooks(), [draft.id]);
  return (
    <SwipeActions onConfirm={onConfirm} onDiscard={onDiscard}>
      <Card style={styles.card}>
        <DraftContent draft={draft} />
        {draft.kind === 'expense' && <AlternativeAmounts draft={draft} />}
        {draft.kind === 'conflict' ? (
          <View style={styles.buttons}>
            <Button
              label="Keep current"
              variant="secondary"
              isCompact
              style={styles.button}
              onPress={onDiscard}
            />
            <Button label="Use other version" isCompact style={styles.button} onPress={onConfirm} />
          </View>
        ) : (
          <View style={styles.buttons}>
            <IconButton
              icon="trash-outline"
              label={`Discard ${summary}`}
              variant="secondary"
              onPress={onDiscard}
            />
            <Button
              label="Edit"
              accessibilityLabel={`Edit ${summary}`}
              variant="secondary"
              isCompact
              style={styles.button}
              onPress={onEdit}
            />
            <Button
              label="Confirm"
              accessibilityLabel={`Confirm ${summary}`}
              icon="checkmark"
              isCompact
              style={styles.button}
              onPress={onConfirm}
            />
          </View>
        )}
      </Card>
    </SwipeActions>
  );
}

export function SelectableDraftCard({
  draft,
  isSelected,
  onToggle,
}: {
  draft: Draft;
  isSelected: boolean;
  onToggle: () => void;
}): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Card style={styles.selectable}>
        <SelectionMark isSelected={isSelected} />
        <View style={[styles.card, styles.fill]}>
          <DraftContent draft={draft} />
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  fill: { flex: 1 },
  selectable: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
