import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useWriteAction } from '@/components/useWriteAction';
import { useAppNavigation } from '@/navigation/hooks';
import { useAppStore, usePreference, useProfile } from '@/store/hooks';

/** Asks once a year, because a new year's profile starts without amounts. */
export function OtherIncomePrompt({ year }: { year: number }): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const dismissedPromptIds = usePreference('dismissedPromptIds');
  const { w2WagesCents, spouseW2WagesCents, healthInsuranceCents, retirementCents } = useProfile(year);
  const promptId = `otherIncome-${year}`;
  const hasAnswered = w2WagesCents + spouseW2WagesCents + healthInsuranceCents + retirementCents > 0;
  if (hasAnswered || dismissedPromptIds.includes(promptId)) return null;

  const dismiss = (): unknown =>
    runWrite(() => store.updatePreferences({ dismissedPromptIds: [...dismissedPromptIds, promptId] }));
  return (
    <Notice
      icon="bulb-outline"
      title={`Any other income in ${year}?`}
      message="A W-2 job, a spouse’s pay, children or health insurance all change what you owe."
      actions={[
        { label: 'Add details', onPress: () => navigation.navigate('OtherIncome') },
        { label: 'Dismiss', onPress: dismiss },
      ]}
    />
  );
}
