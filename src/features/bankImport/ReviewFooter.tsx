import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { NOT_SAVED_MESSAGE } from '@/components/useWriteAction';
import { formatInteger } from '@/domain/format';

export type SaveStatus = 'idle' | 'saving' | 'failed';

interface ReviewFooterProps {
  selectedCount: number;
  saveStatus: SaveStatus;
  onApprove: () => void;
  onCancel: () => void;
}

export function ReviewFooter({
  selectedCount,
  saveStatus,
  onApprove,
  onCancel,
}: ReviewFooterProps): ReactElement {
  if (selectedCount === 0) {
    return (
      <>
        <Button label="Choose another file" variant="secondary" onPress={onCancel} />
        <Caption align="center">Nothing to add. Check a row to include it.</Caption>
      </>
    );
  }
  return (
    <>
      {saveStatus === 'failed' && <Notice tone="negative" message={NOT_SAVED_MESSAGE} />}
      <Button
        label={selectedCount === 1 ? 'Add 1 as a draft' : `Add ${formatInteger(selectedCount)} as drafts`}
        isBusy={saveStatus === 'saving'}
        onPress={onApprove}
      />
      <Caption align="center">Nothing is imported until you approve it.</Caption>
    </>
  );
}
