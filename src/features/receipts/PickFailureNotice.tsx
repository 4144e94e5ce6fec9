import type { ReactElement } from 'react';

import type { Action } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useServices } from '@/services/services';

import type { PickFailure } from './useImagePick';

interface PickFailureNoticeProps {
  failure: PickFailure;
  /** For a screen that has no photo library button of its own. */
  libraryAction?: Action;
}

export function PickFailureNotice({ failure, libraryAction }: PickFailureNoticeProps): ReactElement {
  const { system } = useServices();
  if (failure === 'failed') {
    return <Notice tone="negative" message="That photo couldn’t be opened. Try again, or use another one." />;
  }
  const settingsAction = { label: 'Open Settings', onPress: () => system.openSettings() };
  return (
    <Notice
      tone="accent"
      icon="camera-outline"
      title="Camera access is off"
      message="Choose a photo from your library instead, or allow the camera in Settings."
      actions={libraryAction ? [libraryAction, settingsAction] : [settingsAction]}
    />
  );
}
