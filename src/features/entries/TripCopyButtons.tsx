import type { ReactElement } from 'react';

import { Chip, ChipGroup } from '@/components/Chip';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useWriteAction } from '@/components/useWriteAction';
import { copyTrip, formatRoute, type TripCopyMode } from '@/domain/ledger/mileage';
import type { Trip } from '@/domain/ledger/records';
import { useAppNavigation } from '@/navigation/hooks';
import { addDraft } from '@/store/commands/drafts';
import { useAppStore } from '@/store/hooks';

export function TripCopyButtons({ trip }: { trip: Trip }): ReactElement {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  const guard = useDoubleTapGuard();

  async function addCopy(mode: TripCopyMode): Promise<void> {
    const payload = copyTrip(trip, mode, store.getState().today);
    if (await runWrite(() => addDraft(store, { kind: 'trip', payload, source: mode })))
      navigation.navigate('Drafts');
  }

  const route = formatRoute(trip);
  return (
    <ChipGroup>
      <Chip
        label="Repeat"
        accessibilityLabel={`Repeat ${route}`}
        icon="repeat"
        isLink
        onPress={() => guard(() => addCopy('repeat'))}
      />
      <Chip
        label="Reverse"
        accessibilityLabel={`Reverse ${route}`}
        icon="swap-horizontal"
        isLink
        onPress={() => guard(() => addCopy('reverse'))}
      />
    </ChipGroup>
  );
}
