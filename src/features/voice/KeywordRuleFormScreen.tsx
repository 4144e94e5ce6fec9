import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { useCategoryOptions } from '@/components/CategorySheet';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { Footnote } from '@/components/Section';
import { useShowUndoToast } from '@/components/useWriteAction';
import { createKeywordRuleFormSchema } from '@/domain/capture/keywordRuleForm';
import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import { createKeywordRule } from '@/domain/ledger/keywordRules';
import { listRecentPayees } from '@/domain/ledger/recents';
import type { KeywordRule } from '@/domain/ledger/records';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useAppStore, useBooks, useSelectedYear } from '@/store/hooks';

type Values = Omit<KeywordRule, 'id'>;

export function KeywordRuleFormScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showUndoToast = useShowUndoToast();
  const { keywordRules, expenses } = useBooks();
  const categoryOptions = useCategoryOptions(useSelectedYear());
  const params = useRouteParams<'KeywordRuleForm'>();
  const [storedRule] = useState(keywordRules.get(params?.id ?? ''));

  async function saveRule({ keyword, categoryId }: Values): Promise<void> {
    const rule = createKeywordRule(keyword, categoryId);
    // A rule's id is derived from its keyword, so a new keyword replaces the record.
    const removals =
      storedRule && storedRule.id !== rule.id ? [deleteRecord('keywordRules', storedRule.id)] : [];
    const undo = await store.commit(() => [putRecord('keywordRules', rule), ...removals]);
    navigation.goBack();
    showUndoToast('Rule saved', undo);
  }

  return (
    <FormScreen<Values>
      title={storedRule ? 'Edit rule' : 'New rule'}
      initialValues={storedRule ?? { keyword: '', categoryId: '' }}
      schema={createKeywordRuleFormSchema(
        [...keywordRules.values()].filter(({ id }) => id !== storedRule?.id),
      )}
      submitLabel="Save rule"
      onSubmit={saveRule}
    >
      <ListCard>
        <TextField
          name="keyword"
          label="Words"
          placeholder="Name or word"
          suggestions={listRecentPayees(expenses)}
          autoFocus={!storedRule}
        />
        <SelectField name="categoryId" label="Category" options={categoryOptions} />
      </ListCard>
      <Footnote>
        A new expense with these whole words in its payee or description gets this category. Expenses you
        already have don’t change.
      </Footnote>
    </FormScreen>
  );
}
