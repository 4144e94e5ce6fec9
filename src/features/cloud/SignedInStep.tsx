import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { useShowToast } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { useWriteAction } from '@/components/useWriteAction';
import { useAppNavigation } from '@/navigation/hooks';
import { useHasOnboarded } from '@/store/hooks';
import { useAccountState, useSyncController } from '@/sync/hooks';
import { useSignOut } from '@/sync/useSignOut';

import { describeSyncStatus } from './describeSyncStatus';

function FirstSyncState(): ReactElement {
  const navigation = useAppNavigation();
  const { resume } = useSyncController();
  const { account, status } = useAccountState((state) => state);
  const signOut = useSignOut();
  const runWrite = useWriteAction();
  if (status.phase === 'syncing') {
    return (
      <EmptyState icon="cloud-download-outline" title="Getting your books…" message="This takes a moment." />
    );
  }
  if (status.phase === 'synced') {
    return (
      <EmptyState
        icon="cloud-outline"
        title="No books here yet"
        message={`Nothing has been synced to ${account?.email}. Set up new books, and they’ll sync from now on.`}
        action={{ label: 'Set up my books', onPress: () => navigation.popToTop() }}
        secondaryAction={{ label: 'Sign out', onPress: () => runWrite(signOut) }}
      />
    );
  }
  return (
    <EmptyState
      {...describeSyncStatus(status)}
      message="You’re signed in, and your books will appear as soon as this phone can sync."
      action={{ label: 'Try again', onPress: resume }}
    />
  );
}

/** Closes the sign-in screen once the phone has books. Until then it shows the first pull. */
export function SignedInStep(): ReactElement {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const hasBooks = useHasOnboarded();
  const closeScreen = useEffectEvent(() => {
    navigation.goBack();
    showToast({ message: 'Signed in. Cloud sync is on.' });
  });

  useEffect(() => {
    if (hasBooks) closeScreen();
  }, [hasBooks]);

  return (
    <Screen title="Sign in" isModal>
      {!hasBooks && <FirstSyncState />}
    </Screen>
  );
}
