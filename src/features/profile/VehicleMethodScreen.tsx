import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { RadioField } from '@/components/form/RadioField';
import { WholeNumberField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import type { Option } from '@/components/OptionSheet';
import { SourceList } from '@/components/SourceSheet';
import { VEHICLE_METHOD_LABELS } from '@/domain/ledger/profile';
import type { VehicleMethod } from '@/domain/ledger/records';
import { VEHICLE_METHOD_SOURCE } from '@/domain/tax/rates/federalConstants';

import { ProfileForm, useProfileValues } from './ProfileForm';

const OPTIONS: Option<VehicleMethod>[] = [
  {
    value: 'standardMileage',
    label: VEHICLE_METHOD_LABELS.standardMileage,
    description:
      'Deduct each business mile at the IRS rate. It covers fuel, repairs, insurance and depreciation.',
    icon: 'car-outline',
  },
  {
    value: 'actualCosts',
    label: VEHICLE_METHOD_LABELS.actualCosts,
    description: 'Deduct the business share of fuel, repairs and insurance. Trips add no deduction.',
    icon: 'receipt-outline',
    tone: 'accent',
  },
];

function VehicleMethodFields(): ReactElement {
  const { vehicleMethod } = useProfileValues();
  return (
    <>
      <RadioField name="vehicleMethod" options={OPTIONS} />
      {vehicleMethod === 'actualCosts' && (
        <ListCard>
          <WholeNumberField
            name="vehicleBusinessUsePct"
            label="Business share of miles"
            suffix="%"
            hint="Business miles divided by all the miles you drove this year"
          />
        </ListCard>
      )}
      <Notice message="Parking and tolls are deducted either way. To use standard mileage for a car you own, you must choose it in the car’s first business year." />
      <SourceList sources={[VEHICLE_METHOD_SOURCE]} />
    </>
  );
}

export function VehicleMethodScreen(): ReactElement {
  return (
    <ProfileForm title="Vehicle method">
      <VehicleMethodFields />
    </ProfileForm>
  );
}
