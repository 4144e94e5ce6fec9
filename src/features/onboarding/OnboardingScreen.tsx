import { FormikProvider, useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { FeatureList, type Feature } from '@/components/FeatureList';
import { RadioField } from '@/components/form/RadioField';
import type { Option } from '@/components/OptionSheet';
import { getYear } from '@/domain/dates';
import { createProfile } from '@/domain/ledger/profile';
import { profileFormSchema, toProfile, toProfileFormValues } from '@/domain/ledger/profileForm';
import { getNearestTaxYear, TAX_YEARS } from '@/domain/tax/rates';
import { FederalPriorYearFields, FilingStatusField, ResidencyField } from '@/features/profile/profileFields';
import { useToday } from '@/store/hooks';

import { OnboardingStep } from './OnboardingStep';
import { useCompleteOnboarding } from './useCompleteOnboarding';
import { WelcomeStep } from './WelcomeStep';

const REMINDER_FEATURES: Feature[] = [
  {
    icon: 'calendar-outline',
    title: 'A week before each due date',
    subtitle: 'April, June, September and January',
  },
  {
    icon: 'eye-off-outline',
    tone: 'positive',
    title: 'No amounts on your lock screen',
    subtitle: 'Scheduled on this phone, not by a server',
  },
];

function listYearOptions(currentYear: number): Option<string>[] {
  const descriptions: Record<number, string> = {
    [currentYear]: 'This year',
    [currentYear - 1]: 'Last year, to get ready to file',
  };
  return [...TAX_YEARS]
    .reverse()
    .map((year) => ({ value: String(year), label: String(year), description: descriptions[year] }));
}

export function OnboardingScreen(): ReactElement {
  const currentYear = getYear(useToday());
  const completeOnboarding = useCompleteOnboarding();
  // 0 is the welcome step.
  const [stepNumber, setStepNumber] = useState(0);
  const goForward = (): void => setStepNumber(stepNumber + 1);
  const formik = useFormik({
    initialValues: toProfileFormValues(createProfile(getNearestTaxYear(currentYear))),
    validationSchema: profileFormSchema,
    onSubmit: async () => goForward(),
  });
  const finish = (isReminderRequested: boolean): unknown =>
    completeOnboarding(toProfile(formik.values), isReminderRequested);

  if (stepNumber === 0) return <WelcomeStep onStart={goForward} />;
  const stepProps = {
    stepNumber,
    onBack: () => setStepNumber(stepNumber - 1),
    footer: <Button label="Continue" onPress={goForward} />,
  };
  return (
    <FormikProvider value={formik}>
      {stepNumber === 1 && (
        <OnboardingStep
          {...stepProps}
          icon="calendar-outline"
          title="Which tax year?"
          message="You can switch years at any time. Each entry goes in the year of its date."
        >
          <RadioField name="id" options={listYearOptions(currentYear)} />
        </OnboardingStep>
      )}
      {stepNumber === 2 && (
        <OnboardingStep
          {...stepProps}
          icon="person-outline"
          tone="violet"
          title="How do you file?"
          message="This sets your brackets and standard deduction."
        >
          <FilingStatusField />
          <ResidencyField />
        </OnboardingStep>
      )}
      {stepNumber === 3 && (
        <OnboardingStep
          {...stepProps}
          icon="shield-checkmark-outline"
          tone="positive"
          title={`Have your ${Number(formik.values.id) - 1} return handy?`}
          message="Paying as much as that year’s tax can protect you from a penalty. Both are optional, and you can add them later."
          footer={<Button label="Continue" onPress={() => formik.submitForm()} />}
        >
          <ListCard>
            <FederalPriorYearFields />
          </ListCard>
        </OnboardingStep>
      )}
      {stepNumber === 4 && (
        <OnboardingStep
          {...stepProps}
          icon="notifications-outline"
          tone="accent"
          title="Never miss a payment"
          message="Estimated tax is due four times a year. Milepenny can remind you, and your phone will ask for permission."
          footer={
            <>
              <Button label="Remind me" onPress={() => finish(true)} />
              <Button label="Not now" variant="plain" onPress={() => finish(false)} />
            </>
          }
        >
          <FeatureList features={REMINDER_FEATURES} />
        </OnboardingStep>
      )}
    </FormikProvider>
  );
}
