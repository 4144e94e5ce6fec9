import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function SuggestionsSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="sparkles-outline"
      title="Deduction suggestions"
      hasChevron
      onPress={() => navigation.navigate('Suggestions')}
    />
  );
}
