import { useFormikContext } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { FormScreen } from '@/components/form/FormScreen';
import { useShowUndoToast } from '@/components/useWriteAction';
import {
  profileFormSchema,
  toProfile,
  toProfileFormValues,
  type ProfileFormValues,
} from '@/domain/ledger/profileForm';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { saveRecord } from '@/store/commands/records';
import { useAppStore, useProfile, useSelectedYear } from '@/store/hooks';

export function useProfileValues(): ProfileFormValues & { year: number } {
  const { values } = useFormikContext<ProfileFormValues>();
  return { ...values, year: Number(values.id) };
}

/** Edits the profile of the route's year. Each screen shows some of its fields. */
export function ProfileForm({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showUndoToast = useShowUndoToast();
  const selectedYear = useSelectedYear();
  const year = useRouteParams<'TaxProfile'>()?.year ?? selectedYear;
  const profile = useProfile(year);

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    const undo = await saveRecord(store, 'profile', toProfile(values));
    navigation.goBack();
    showUndoToast(`Saved for ${values.id}`, undo);
  }

  return (
    <FormScreen
      title={title}
      initialValues={toProfileFormValues(profile)}
      schema={profileFormSchema}
      submitLabel={`Save for ${year}`}
      onSubmit={saveProfile}
      hasDisclaimer
    >
      {children}
    </FormScreen>
  );
}
