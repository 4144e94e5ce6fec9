import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { ENTITLEMENT_QUERY_KEY } from '@/services/billing';
import { useServices } from '@/services/services';
import { useAppStore } from '@/store/hooks';
import { useForegroundEffect } from '@/store/useForegroundEffect';

import { SyncControllerContext } from './hooks';
import { createSyncController } from './syncController';

export function SyncProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const { cloud, connectivity, mediaStore, system } = useServices();
  const queryClient = useQueryClient();
  const [controller] = useState(() => {
    // The plan belongs to the account.
    const onAccountChange = (): unknown => queryClient.invalidateQueries({ queryKey: ENTITLEMENT_QUERY_KEY });
    return (
      cloud &&
      createSyncController({ store, cloud, connectivity, files: { mediaStore, system }, onAccountChange })
    );
  });

  useForegroundEffect(() => controller?.resume());
  useEffect(() => () => void controller?.suspend(), [controller]);

  return <SyncControllerContext value={controller}>{children}</SyncControllerContext>;
}
