import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { Notice } from '@/components/Notice';
import { Footnote } from '@/components/Section';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { putRecord } from '@/domain/ledger/changes';
import { retirementFormSchema } from '@/domain/tax/depreciation/assetForm';
import { useRouteParams } from '@/navigation/hooks';
import { useToday } from '@/store/hooks';

export function AssetRetirementScreen(): ReactElement {
  const { asset } = useRouteParams<'AssetRetirement'>();
  const today = useToday();
  const commitAndClose = useCommitAndClose();
  const restoreAction = {
    label: 'Put it back in use',
    onDelete: () =>
      commitAndClose([putRecord('assets', { ...asset, retiredOn: null })], `${asset.name} is back in use`),
  };
  return (
    <FormScreen
      title="Retire asset"
      initialValues={{ ...asset, retiredOn: asset.retiredOn ?? today }}
      schema={retirementFormSchema}
      submitLabel={asset.retiredOn ? 'Save date' : 'Retire it'}
      onSubmit={(values) => commitAndClose([putRecord('assets', values)], `${asset.name} retired`)}
      deleteAction={asset.retiredOn ? restoreAction : undefined}
      hasDisclaimer
    >
      <ListCard>
        <DateField name="retiredOn" label="Last used" />
      </ListCard>
      <Footnote>
        {asset.name} gets part of that year’s depreciation and none afterward. If you first used it that same
        year, it gets none at all.
      </Footnote>
      <Notice
        tone="accent"
        title="A sale isn’t included"
        message="Selling it, or moving it to personal use, can add income or a loss that your estimate leaves out. Tell your accountant."
      />
    </FormScreen>
  );
}
