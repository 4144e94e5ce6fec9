// The fields that onboarding and the profile screens share.
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { RadioField } from '@/components/form/RadioField';
import { SwitchField } from '@/components/form/SwitchField';
import { MoneyField } from '@/components/form/TextField';
import { FILING_STATUS_LABELS } from '@/domain/ledger/profile';
import { PROFILE_AMOUNT_LABELS, type ProfileAmountName } from '@/domain/ledger/profileForm';
import { FILING_STATUSES } from '@/domain/tax/rates/types';

export const FILING_STATUS_OPTIONS = FILING_STATUSES.map((value) => ({
  value,
  label: FILING_STATUS_LABELS[value],
}));

export function ProfileAmountField(props: {
  name: ProfileAmountName;
  hint?: string;
  placeholder?: string;
}): ReactElement {
  return <MoneyField {...props} label={PROFILE_AMOUNT_LABELS[props.name]} />;
}

export function FilingStatusField(): ReactElement {
  return <RadioField name="filingStatus" options={FILING_STATUS_OPTIONS} />;
}

export function ResidencyField(): ReactElement {
  return (
    <ListCard>
      <SwitchField
        name="isCaliforniaResident"
        label="I live in California"
        hint="Adds California tax. Other states aren’t included."
      />
    </ListCard>
  );
}

export function FederalPriorYearFields(): ReactElement {
  return (
    <>
      <ProfileAmountField
        name="priorYearTaxCents"
        placeholder="Not sure"
        hint="Form 1040, line 24, less refundable credits"
      />
      <ProfileAmountField
        name="priorYearAgiCents"
        placeholder="Not sure"
        hint="Adjusted gross income, Form 1040, line 11"
      />
    </>
  );
}

export function CaliforniaPriorYearFields(): ReactElement {
  return (
    <>
      <ProfileAmountField
        name="californiaPriorYearTaxCents"
        placeholder="Not sure"
        hint="Form 540, lines 48, 61 and 62"
      />
      <ProfileAmountField
        name="californiaPriorYearAgiCents"
        placeholder="Not sure"
        hint="Form 540, line 17"
      />
    </>
  );
}
