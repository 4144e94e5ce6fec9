import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { joinDetails } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { useIsPaid } from '@/store/hooks';

import { useAreSuggestionsActive } from './useSuggestions';

export function SuggestionsSettingsRow(): ReactElement {
  const navigation = useAppNavigation();
  const isActive = useAreSuggestionsActive();
  const isPaid = useIsPaid();
  // A build without a cloud cannot deliver suggestions, so it does not offer them for sale.
  const needsPlan = useServices().cloud !== null && !isPaid;
  return (
    <ListRow
      icon="sparkles-outline"
      tone="violet"
      title="Deduction suggestions"
      subtitle={joinDetails(isActive ? 'On' : 'Off', needsPlan && 'Comes with Plus')}
      hasChevron
      onPress={() =>
        needsPlan
          ? navigation.navigate('Paywall', { reason: 'suggestions' })
          : navigation.navigate('Suggestions')
      }
    />
  );
}
