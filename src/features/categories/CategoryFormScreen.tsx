import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { useCategoryOptions } from '@/components/CategorySheet';
import { FormScreen } from '@/components/form/FormScreen';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { OptionSheet } from '@/components/OptionSheet';
import { Footnote } from '@/components/Section';
import { useShowUndoToast, useWriteAction } from '@/components/useWriteAction';
import { listCategories } from '@/domain/ledger/categories';
import { createCategoryFormSchema } from '@/domain/ledger/categoryForm';
import { countReferences, planCategoryRemoval } from '@/domain/ledger/reassignment';
import type { Category } from '@/domain/ledger/records';
import { EXPENSE_LINE_IDS, getLineLabel, getLineNumber } from '@/domain/tax/scheduleCLines';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { saveRecord } from '@/store/commands/records';
import { useAppStore, useCollection, useSelectedYear } from '@/store/hooks';

function DeleteCategoryButton({ category }: { category: Category }): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const showUndoToast = useShowUndoToast();
  const options = useCategoryOptions(useSelectedYear()).filter((option) => option.value !== category.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function deleteCategory(replacementId: string): Promise<void> {
    const undo = await runWrite(() =>
      store.commit(({ books }) => planCategoryRemoval(books, category.id, replacementId)),
    );
    if (!undo) return;
    navigation.goBack();
    showUndoToast(`${category.name} deleted`, undo);
  }

  function startDeletion(): void {
    if (countReferences(store.getState().books, 'categoryId', category.id) > 0) setIsSheetOpen(true);
    else deleteCategory('other');
  }

  return (
    <>
      <Button label="Delete category" variant="destructive" onPress={startDeletion} />
      {isSheetOpen && (
        <OptionSheet
          title="Move its expenses to"
          message={`${category.name} is in use. Choose where its expenses, drafts and rules go.`}
          options={options}
          onSelect={deleteCategory}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function CategoryFormScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showUndoToast = useShowUndoToast();
  const year = useSelectedYear();
  const userCategories = useCollection('categories');
  const params = useRouteParams<'CategoryForm'>();
  const [storedCategory] = useState(userCategories.get(params?.id ?? ''));
  const [category] = useState<Category>(
    () => storedCategory ?? { id: store.services.createId(), name: '', lineId: 'otherExpenses' },
  );

  async function saveCategory(values: Category): Promise<void> {
    const undo = await saveRecord(store, 'categories', { ...values, name: values.name.trim() });
    navigation.goBack();
    showUndoToast(`${values.name.trim()} saved`, undo);
  }

  const lineOptions = EXPENSE_LINE_IDS.map((value) => ({
    value,
    label: `${getLineNumber(value, year)} · ${getLineLabel(value)}`,
  }));
  return (
    <FormScreen
      title={storedCategory ? 'Edit category' : 'New category'}
      initialValues={category}
      schema={createCategoryFormSchema(
        listCategories(userCategories, true).filter(({ id }) => id !== category.id),
      )}
      submitLabel="Save category"
      onSubmit={saveCategory}
    >
      <ListCard>
        <TextField name="name" label="Name" placeholder="Such as Props" autoFocus={!storedCategory} />
        <SelectField name="lineId" label="Schedule C" options={lineOptions} />
      </ListCard>
      <Footnote>
        A category on the Meals line is half deductible. One on Car and truck follows your vehicle method.
      </Footnote>
      {storedCategory && <DeleteCategoryButton category={storedCategory} />}
    </FormScreen>
  );
}
