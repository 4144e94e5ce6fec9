import type { ReactElement } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/components/Screen';
import type { LoadFailure } from '@/store/persistence/loadStoredData';

export function LoadFailureScreen({
  failure,
  onRetry,
}: {
  failure: LoadFailure;
  onRetry: () => void;
}): ReactElement {
  const isNewer = failure.status === 'newerFormat';
  return (
    <Page>
      <EmptyState
        icon="warning-outline"
        tone="accent"
        title={isNewer ? 'Update Milepenny to open your books' : 'Your books couldn’t be opened'}
        message="Nothing has been changed or erased."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </Page>
  );
}
