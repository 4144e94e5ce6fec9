import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useWriteAction } from '@/components/useWriteAction';
import { useAppNavigation } from '@/navigation/hooks';
import { useAppState, useAppStore } from '@/store/hooks';
import { dismissDamage, listUnresolvedDamage } from '@/store/persistence/damagedValues';

/** For screens that show tax figures. Renders nothing unless a quarantined value is unresolved. */
export function DamagedBooksNotice(): ReactElement | null {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const runWrite = useWriteAction();
  if (!useAppState((state) => listUnresolvedDamage(state).length > 0)) return null;
  return (
    <Notice
      tone="accent"
      icon="warning-outline"
      title="Some entries may be missing"
      message="Part of your books was damaged, so these figures may be wrong. Restore a backup, or check your entries before you pay."
      actions={[
        { label: 'Restore a backup', onPress: () => navigation.navigate('Restore') },
        { label: 'Dismiss', onPress: () => runWrite(() => dismissDamage(store)) },
      ]}
    />
  );
}
