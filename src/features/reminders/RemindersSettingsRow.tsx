import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function RemindersSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="notifications-outline"
      title="Payment reminders"
      hasChevron
      onPress={() => navigation.navigate('Reminders')}
    />
  );
}
