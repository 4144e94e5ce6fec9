import { Component, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { BackupButton, BackupNotice } from '@/features/backup/BackupControls';
import { useSaveBackup } from '@/features/backup/useSaveBackup';

import { RecoveryPage } from './RecoveryPage';

function RenderFailureScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const backup = useSaveBackup();
  return (
    <RecoveryPage
      icon="shield-checkmark-outline"
      tone="positive"
      title="Something went wrong"
      message="Your books are safe: everything you saved is still on this phone. If this keeps happening, save a backup and check for an update."
      actions={
        <>
          <BackupNotice backup={backup} />
          {!backup.isPending && <Button label="Try again" onPress={onRetry} />}
          <BackupButton backup={backup} label="Save a backup" variant="secondary" />
        </>
      }
    />
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** The store is above this boundary, so the books outlive the tree that threw. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RenderFailureScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
