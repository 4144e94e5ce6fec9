import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { FigureRow } from '@/components/FigureRow';
import { DateField } from '@/components/form/DateField';
import { HeadlineField } from '@/components/form/HeadlineField';
import { RadioField } from '@/components/form/RadioField';
import { SelectField } from '@/components/form/SelectField';
import { MoneyField, TextField, WholeNumberField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/OptionSheet';
import { Section } from '@/components/Section';
import { Caption } from '@/components/Text';
import { getYear } from '@/domain/dates';
import { formatShortMoney } from '@/domain/format';
import type { DepreciationMethod } from '@/domain/ledger/records';
import { METHOD_LABELS, toAsset, type AssetFormValues } from '@/domain/tax/depreciation/assetForm';
import { previewAssetSave } from '@/domain/tax/depreciation/conversion';
import { getBusinessBasis } from '@/domain/tax/depreciation/vintage';
import { describeAssetYear } from '@/domain/tax/figures/assetFigures';
import type { RecoveryYears } from '@/domain/tax/rates/types';
import { ReceiptField } from '@/features/receipts/ReceiptField';
import { useBooks, useSelectedYear } from '@/store/hooks';

import { useScheduleColumns } from './useScheduleColumns';

/** The most common first. */
const RECOVERY_OPTIONS: Option<RecoveryYears>[] = [
  { value: 5, label: 'Computer or camera: 5\u00A0years', description: 'Also printers and copiers' },
  { value: 7, label: 'Furniture or tools: 7\u00A0years', description: 'And any equipment not listed here' },
  { value: 3, label: 'Molds, jigs or dies: 3\u00A0years', description: 'Special tools for manufacturing' },
  { value: 10, label: 'Barge or tugboat: 10\u00A0years' },
  { value: 15, label: 'Fence or paving: 15\u00A0years', description: 'Improvements to land' },
  { value: 20, label: 'Farm building: 20\u00A0years' },
];

const METHOD_OPTIONS: Option<DepreciationMethod>[] = [
  { value: 'MACRS', label: METHOD_LABELS.MACRS, description: 'The usual way: more in the early years' },
  { value: 'SL', label: METHOD_LABELS.SL, description: 'The same amount each full year' },
  { value: 'S179', label: METHOD_LABELS.S179, description: 'Up to all of it in the first year' },
];

function FirstYearPreview(): ReactElement | null {
  const { values, isValid } = useFormikContext<AssetFormValues>();
  const asset = toAsset(values);
  const year = getYear(asset.placedInService);
  const columns = useScheduleColumns(previewAssetSave(useBooks(), asset), asset.id, year);
  if (!isValid || asset.costCents === 0 || columns.length === 0) return null;
  return (
    <Section title="First year">
      <ListCard>
        {columns.map(({ jurisdiction, schedule }) => (
          <FigureRow key={jurisdiction} figure={describeAssetYear(schedule, jurisdiction, year)} />
        ))}
      </ListCard>
    </Section>
  );
}

function MethodFields(): ReactElement {
  const { values, errors } = useFormikContext<AssetFormValues>();
  const isFromEarlierYear = getYear(values.placedInService) < useSelectedYear();
  const earlierYearText =
    'If it is on a return you already filed, choose the method used there. If you deducted all of it then, choose Section 179.';
  return (
    <Section title="How to deduct it" footnote={isFromEarlierYear ? earlierYearText : undefined}>
      <RadioField name="method" options={METHOD_OPTIONS} />
      {errors.method && <Notice tone="negative" message={errors.method} />}
      {values.method === 'S179' && !errors.method && (
        <ListCard>
          <MoneyField
            name="section179Amount"
            label="Section 179 amount"
            placeholder={formatShortMoney(getBusinessBasis(toAsset(values)))}
            hint="Leave it blank for the whole business share. Any rest follows MACRS."
          />
        </ListCard>
      )}
    </Section>
  );
}

export function AssetFields(): ReactElement {
  const { initialValues } = useFormikContext<AssetFormValues>();
  return (
    <>
      <HeadlineField name="cost" label="Cost" prefix="$" autoFocus={!initialValues.cost}>
        <Caption align="center">Cost, with sales tax and shipping</Caption>
      </HeadlineField>
      <ListCard>
        <TextField name="name" label="Name" placeholder="What did you buy?" />
        <SelectField name="lifeYears" label="Type" options={RECOVERY_OPTIONS} />
        <DateField name="placedInService" label="First used" />
        <WholeNumberField name="businessUse" label="Business use" suffix="%" />
      </ListCard>
      <MethodFields />
      <FirstYearPreview />
      <ReceiptField />
      <Notice
        tone="neutral"
        icon="car-outline"
        message="Don’t add a car or truck here. Milepenny doesn’t depreciate vehicles, and the mileage rate already includes depreciation."
      />
    </>
  );
}
