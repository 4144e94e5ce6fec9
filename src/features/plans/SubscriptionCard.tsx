import type { ReactElement } from 'react';

import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';

export function SubscriptionCard(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="star-outline"
      title="Subscription"
      hasChevron
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
