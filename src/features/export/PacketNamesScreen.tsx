import type { ReactElement } from 'react';
import * as yup from 'yup';

import { ListCard } from '@/components/Card';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Footnote } from '@/components/Section';
import { createNameSchema } from '@/domain/ledger/fieldSchemas';
import { useAppNavigation } from '@/navigation/hooks';
import { useAppStore, usePreference } from '@/store/hooks';

const NAMES_SCHEMA = yup.object({
  ownerName: createNameSchema('Your name'),
  businessName: createNameSchema('Business'),
});

export function PacketNamesScreen(): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const initialValues = {
    ownerName: usePreference('ownerName'),
    businessName: usePreference('businessName'),
  };

  async function saveNames({ ownerName, businessName }: typeof initialValues): Promise<void> {
    await store.updatePreferences({ ownerName: ownerName.trim(), businessName: businessName.trim() });
    navigation.goBack();
  }

  return (
    <FormScreen
      title="Names on the packet"
      initialValues={initialValues}
      schema={NAMES_SCHEMA}
      submitLabel="Save names"
      onSubmit={saveNames}
    >
      <ListCard>
        <TextField
          name="ownerName"
          label="Your name"
          placeholder="Optional"
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField name="businessName" label="Business" placeholder="Optional" autoCapitalize="words" />
      </ListCard>
      <Footnote>They’re printed on the packet’s first page, and otherwise stay on this phone.</Footnote>
    </FormScreen>
  );
}
