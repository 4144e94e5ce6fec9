import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { CardSegment, RowFrame } from '@/components/Card';
import { getCategoryIcon } from '@/components/categoryIcons';
import { EmptyState } from '@/components/EmptyState';
import { RowContent } from '@/components/ListRow';
import { CONTENT_PADDING, Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { getCategory } from '@/domain/ledger/categories';
import type { KeywordRule } from '@/domain/ledger/records';
import { useAppNavigation } from '@/navigation/hooks';
import { removeRecord } from '@/store/commands/records';
import { useAppStore, useCollection } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

function RuleRow({ rule, onDelete }: { rule: KeywordRule; onDelete: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const category = getCategory(useCollection('categories'), rule.categoryId);
  return (
    <RowFrame style={styles.row}>
      <Touchable
        aria-label={`${rule.keyword}, ${category.name}`}
        style={styles.rule}
        onPress={() => navigation.navigate('KeywordRuleForm', { id: rule.id })}
      >
        <RowContent
          {...getCategoryIcon(category.id)}
          title={rule.keyword}
          subtitle={category.name}
          isSingleLine
        />
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete rule for ${rule.keyword}`}
        variant="secondary"
        onPress={onDelete}
      />
    </RowFrame>
  );
}

export function KeywordRulesScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  // After a deletion, the next rule moves under the same finger.
  const guardTap = useDoubleTapGuard();
  const rulesById = useCollection('keywordRules');
  const rules = useMemo(
    () => [...rulesById.values()].sort((left, right) => left.keyword.localeCompare(right.keyword)),
    [rulesById],
  );
  const addAction = { label: 'Add a rule', onPress: () => navigation.navigate('KeywordRuleForm') };

  async function deleteRule(rule: KeywordRule): Promise<void> {
    const undo = await runWrite(() => removeRecord(store, 'keywordRules', rule.id));
    if (undo) showUndoToast('Rule deleted', undo);
  }

  if (rules.length === 0) {
    return (
      <Screen title="Category rules">
        <EmptyState
          icon="pricetags-outline"
          title="No rules yet"
          message="Milepenny already knows hundreds of merchants. Add a rule to choose the category for any name or word yourself."
          action={addAction}
        />
      </Screen>
    );
  }
  return (
    <Screen title="Category rules" isScrollable={false} footer={<Button {...addAction} icon="add" />}>
      <FlashList
        data={rules}
        keyExtractor={(rule) => rule.id}
        contentContainerStyle={CONTENT_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <Footnote>Your rules come before the built-in ones, for voice, receipts and bank files.</Footnote>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rules.length - 1}>
            <RuleRow rule={item} onDelete={() => guardTap(() => deleteRule(item))} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rule: { flex: 1, paddingVertical: 11 },
});
