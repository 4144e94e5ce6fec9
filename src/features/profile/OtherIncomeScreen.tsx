import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { SwitchField } from '@/components/form/SwitchField';
import { WholeNumberField } from '@/components/form/TextField';
import { Section } from '@/components/Section';

import { CaliforniaPriorYearFields, ProfileAmountField } from './profileFields';
import { ProfileForm, useProfileValues } from './ProfileForm';

function OtherIncomeFields(): ReactElement {
  const { year, filingStatus, isCaliforniaResident, isCaliforniaLlc } = useProfileValues();
  return (
    <>
      <Section
        title={`Wages in all of ${year}`}
        footnote="Enter what you expect for the whole year. Withholding includes a spouse’s on a joint return, and any Additional Medicare Tax."
      >
        <ListCard>
          <ProfileAmountField name="w2WagesCents" />
          {filingStatus === 'married_filing_jointly' && <ProfileAmountField name="spouseW2WagesCents" />}
          <ProfileAmountField name="federalWithholdingCents" />
          {isCaliforniaResident && <ProfileAmountField name="californiaWithholdingCents" />}
        </ListCard>
      </Section>
      <Section title="Deductions and credits">
        <ListCard>
          <ProfileAmountField
            name="healthInsuranceCents"
            hint="Premiums you pay yourself, with no employer plan on offer"
          />
          <ProfileAmountField name="retirementCents" hint="SEP IRA, SIMPLE or solo 401(k), not Roth" />
          <WholeNumberField
            name="qualifyingChildCount"
            label="Children under 17"
            hint="Who you claim as dependents"
          />
        </ListCard>
      </Section>
      <Section title="Your business">
        <ListCard>
          <SwitchField
            name="isSpecifiedServiceBusiness"
            label="Specified service business"
            hint="Health, law, accounting, consulting, finance, athletics or performing arts"
          />
          <SwitchField
            name="isTippedOccupation"
            label="Tipped occupation"
            hint="On the IRS list, such as delivery or rideshare driver, with tips shown on a 1099"
          />
          {isCaliforniaResident && (
            <SwitchField
              name="isCaliforniaLlc"
              label="California LLC"
              hint="Adds the annual tax and fee to Quarterlies"
            />
          )}
          {isCaliforniaResident && isCaliforniaLlc && (
            <SwitchField name="isFirstLlcYear" label={`The LLC was formed in ${year}`} />
          )}
        </ListCard>
      </Section>
      {isCaliforniaResident && (
        <Section title={`From your ${year - 1} California return`}>
          <ListCard>
            <CaliforniaPriorYearFields />
          </ListCard>
        </Section>
      )}
    </>
  );
}

export function OtherIncomeScreen(): ReactElement {
  return (
    <ProfileForm title="Other income and deductions">
      <OtherIncomeFields />
    </ProfileForm>
  );
}
