import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OverlayProvider } from '@/components/overlays';
import type { LoadFailure } from '@/store/persistence/loadStoredData';

import { DamagedBooksScreen } from './DamagedBooksScreen';
import { RecoveryPage } from './RecoveryPage';

const PAGES = {
  unreadable: {
    icon: 'warning-outline',
    tone: 'accent',
    title: 'Your books couldn’t be opened',
    message:
      'Milepenny can’t read this phone’s storage right now. Nothing has been changed or erased. Restarting the phone or freeing some space may help. Don’t delete the app: that would delete your books.',
  },
  newerFormat: {
    icon: 'arrow-up-circle-outline',
    tone: 'primary',
    title: 'Update Milepenny to open your books',
    message:
      'They were saved by a newer version of the app. Nothing has been changed or erased. Update from your app store, and don’t delete the app first: that would delete your books.',
  },
} as const;

interface LoadFailureScreenProps {
  failure: LoadFailure;
  /** Loads the books again. A successful load unmounts this screen. */
  onRetry: () => Promise<void>;
}

export function LoadFailureScreen({ failure, onRetry }: LoadFailureScreenProps): ReactElement {
  const retry = useMutation({ mutationFn: () => onRetry() });
  if (failure.status === 'damaged') {
    return (
      <OverlayProvider>
        <DamagedBooksScreen failure={failure} onReload={onRetry} />
      </OverlayProvider>
    );
  }
  return (
    <RecoveryPage
      {...PAGES[failure.status]}
      actions={
        <>
          {retry.isSuccess && <Notice tone="negative" message="Your books still can’t be opened." />}
          <Button label="Try again" isBusy={retry.isPending} onPress={() => retry.mutate()} />
        </>
      }
    />
  );
}
