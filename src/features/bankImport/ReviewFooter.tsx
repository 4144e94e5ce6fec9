import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Caption } from '@/components/Text';
import { NOT_SAVED_MESSAGE } from '@/components/useWriteAction';
import { formatInteger } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';

interface ReviewFooterProps {
  selectedCount: number;
  /** Rejects when the write fails. */
  onApprove: () => Promise<void>;
}

export function ReviewFooter({ selectedCount, onApprove }: ReviewFooterProps): ReactElement {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  function approve(): void {
    setStatus('saving');
    onApprove().catch(() => setStatus('failed'));
  }

  if (selectedCount === 0) {
    return (
      <>
        <Button label="Choose another file" variant="secondary" onPress={navigation.goBack} />
        <Caption align="center">Nothing to add. Check a row to include it.</Caption>
      </>
    );
  }
  return (
    <>
      {status === 'failed' && <Notice tone="negative" message={NOT_SAVED_MESSAGE} />}
      <Button
        label={selectedCount === 1 ? 'Add 1 as a draft' : `Add ${formatInteger(selectedCount)} as drafts`}
        isBusy={status === 'saving'}
        onPress={approve}
      />
      <Caption align="center">Nothing is imported until you approve it.</Caption>
    </>
  );
}
