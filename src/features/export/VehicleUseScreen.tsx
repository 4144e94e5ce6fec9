import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FormScreen } from '@/components/form/FormScreen';
import { SwitchField } from '@/components/form/SwitchField';
import { WholeNumberField } from '@/components/form/TextField';
import { Footnote, Section } from '@/components/Section';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { formatMiles } from '@/domain/format';
import { putRecord } from '@/domain/ledger/changes';
import { getYearTotals } from '@/domain/ledger/yearTotals';
import {
  createVehicleUseSchema,
  toVehicleUse,
  toVehicleUseFormValues,
  type VehicleUseFormValues,
} from '@/domain/yearEnd/vehicleUse';
import { useBooks, useProfile, useSelectedYear } from '@/store/hooks';

export function VehicleUseScreen(): ReactElement {
  const books = useBooks();
  const year = useSelectedYear();
  const profile = useProfile(year);
  const commitAndClose = useCommitAndClose();

  function saveVehicleUse(values: VehicleUseFormValues): Promise<void> {
    const change = putRecord('profile', { ...profile, vehicleUse: toVehicleUse(values) });
    return commitAndClose([change], `Vehicle details saved for ${year}`);
  }

  return (
    <FormScreen
      title="Your vehicle"
      initialValues={toVehicleUseFormValues(books, year)}
      schema={createVehicleUseSchema(year)}
      submitLabel={`Save for ${year}`}
      onSubmit={saveVehicleUse}
      hasDisclaimer
    >
      <Footnote>
        Schedule C asks these questions when you deduct driving. Your answers go in the packet and don’t
        change your tax.
      </Footnote>
      <Section
        title={`Miles in ${year}`}
        detail={`${formatMiles(getYearTotals(books, year).miles)} logged for business`}
      >
        <ListCard>
          <WholeNumberField
            name="commutingMiles"
            label="Commuting miles"
            placeholder="Enter miles"
            hint="Home to a regular workplace and back, or 0"
          />
          <WholeNumberField
            name="otherMiles"
            label="Other miles"
            placeholder="Enter miles"
            hint="All other personal driving"
          />
        </ListCard>
      </Section>
      <Section
        title="About the vehicle"
        footnote="If you drove more than one vehicle for work, give your accountant these answers for each."
      >
        <ListCard>
          <DateField
            name="placedInService"
            label="First used"
            hint="The day you first drove it for this business"
          />
          <SwitchField name="isAvailableOffDuty" label="I can use it outside work hours" />
          <SwitchField
            name="hasAnotherVehicle"
            label="I have another vehicle"
            hint="Yours or your spouse’s, for personal use"
          />
        </ListCard>
      </Section>
    </FormScreen>
  );
}
