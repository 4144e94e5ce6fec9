import { useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { HeadlineField } from '@/components/form/HeadlineField';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Caption } from '@/components/Text';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { deleteRecord, putRecord } from '@/domain/ledger/changes';
import type { K1 } from '@/domain/ledger/records';
import { k1FormSchema, toK1, toK1FormValues, type K1FormValues } from '@/domain/tax/k1Form';
import { useRouteParams } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { useSelectedYear } from '@/store/hooks';

const SIGN_OPTIONS = [
  { value: false, label: 'Income' },
  { value: true, label: 'Loss' },
];

function K1Fields({ isNew }: { isNew: boolean }): ReactElement {
  const { values, setFieldValue } = useFormikContext<K1FormValues>();
  const { isLoss } = values;
  return (
    <>
      <SegmentedControl
        options={SIGN_OPTIONS}
        value={isLoss}
        onChange={(value) => setFieldValue('isLoss', value)}
      />
      <HeadlineField
        name="amount"
        label="Amount"
        prefix={isLoss ? '−$' : '$'}
        color={isLoss ? 'negative' : 'text'}
        autoFocus={isNew}
      >
        <Caption align="center">Ordinary business {isLoss ? 'loss' : 'income'}, box 1</Caption>
      </HeadlineField>
      <ListCard>
        <TextField
          name="entityName"
          label="Business"
          placeholder="Who sent the K-1?"
          autoCapitalize="words"
        />
        <SwitchField
          name="isSelfEmploymentIncome"
          label="Self-employment income"
          hint="On if a partnership’s box 14 shows code A. Always off for an S corporation."
        />
      </ListCard>
      {isLoss && (
        <Notice
          tone="accent"
          message="The whole loss lowers your estimate. If you don’t work in the business, or the loss is more than you put in, enter only the part you can deduct this year."
        />
      )}
    </>
  );
}

export function K1FormScreen(): ReactElement {
  const { createId } = useServices();
  const commitAndClose = useCommitAndClose();
  const year = useSelectedYear();
  const storedK1 = useRouteParams<'K1Form'>()?.k1;
  const [k1] = useState<K1>(
    () =>
      storedK1 ?? {
        id: createId(),
        year,
        entityName: '',
        ordinaryIncomeCents: 0,
        isSelfEmploymentIncome: true,
      },
  );
  return (
    <FormScreen
      title={storedK1 ? 'Edit K-1' : 'New K-1'}
      initialValues={toK1FormValues(k1)}
      schema={k1FormSchema}
      submitLabel={`Save for ${k1.year}`}
      onSubmit={(values) => commitAndClose([putRecord('k1', toK1(values))], 'K-1 saved')}
      deleteAction={
        storedK1 && {
          label: 'Delete K-1',
          onDelete: () => commitAndClose([deleteRecord('k1', k1.id)], 'K-1 deleted'),
        }
      }
      hasDisclaimer
    >
      <K1Fields isNew={!storedK1} />
    </FormScreen>
  );
}
