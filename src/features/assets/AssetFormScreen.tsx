import { useState, type ReactElement } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { useShowUndoToast } from '@/components/useWriteAction';
import {
  assetFormSchema,
  createAsset,
  createAssetFromExpense,
  toAsset,
  toAssetFormValues,
  type AssetFormValues,
} from '@/domain/tax/depreciation/assetForm';
import { planAssetSave } from '@/domain/tax/depreciation/conversion';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useAppStore } from '@/store/hooks';

import { AssetFields } from './AssetFields';

export function AssetFormScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showUndoToast = useShowUndoToast();
  const { id = '', expenseId = '' } = useRouteParams<'AssetForm'>() ?? {};
  // Read once, so that the form does not change its mode while it closes.
  const [{ books, today }] = useState(store.getState);
  const storedAsset = books.assets.get(id);
  const expense = books.expenses.get(expenseId);
  const [asset] = useState(
    () =>
      storedAsset ??
      (expense ? createAssetFromExpense(expense) : createAsset(store.services.createId(), today)),
  );

  async function saveAsset(values: AssetFormValues): Promise<void> {
    const savedAsset = toAsset(values);
    const undo = await store.commit((state) => planAssetSave(state.books, savedAsset));
    navigation.pop(expense ? 2 : 1);
    showUndoToast(`${savedAsset.name} ${expense ? 'moved to Assets, under Taxes' : 'saved'}`, undo);
  }

  const newAssetTitle = expense ? 'Turn into an asset' : 'New asset';
  return (
    <FormScreen
      title={storedAsset ? 'Edit asset' : newAssetTitle}
      initialValues={toAssetFormValues(asset)}
      schema={assetFormSchema}
      submitLabel="Save asset"
      onSubmit={saveAsset}
      hasDisclaimer
    >
      {expense && (
        <Notice message="Saving takes this expense out of your ledger, so it isn’t deducted twice." />
      )}
      <AssetFields />
    </FormScreen>
  );
}
