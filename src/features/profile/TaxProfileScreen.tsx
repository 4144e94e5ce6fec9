import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { Section } from '@/components/Section';

import {
  CaliforniaPriorYearFields,
  FederalPriorYearFields,
  FilingStatusField,
  ResidencyField,
} from './profileFields';
import { ProfileForm, useProfileValues } from './ProfileForm';

function TaxProfileFields(): ReactElement {
  const { year, isCaliforniaResident } = useProfileValues();
  return (
    <>
      <Section title={`Filing status for ${year}`}>
        <FilingStatusField />
      </Section>
      <ResidencyField />
      <Section
        title={`From your ${year - 1} return`}
        footnote={`These set your safe harbor. Left blank, Milepenny uses your ${year - 1} books if you have them.`}
      >
        <ListCard>
          <FederalPriorYearFields />
          {isCaliforniaResident && <CaliforniaPriorYearFields />}
        </ListCard>
      </Section>
    </>
  );
}

export function TaxProfileScreen(): ReactElement {
  return (
    <ProfileForm title="Tax profile">
      <TaxProfileFields />
    </ProfileForm>
  );
}
