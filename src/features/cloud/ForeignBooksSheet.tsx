import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/format';
import { useUnsyncedCount } from '@/sync/hooks';
import type { ForeignBooksChoice } from '@/sync/syncController';

interface ForeignBooksSheetProps {
  email: string;
  onChoose: (choice: ForeignBooksChoice) => void;
  onClose: () => void;
}

export function ForeignBooksSheet({ email, onChoose, onClose }: ForeignBooksSheetProps): ReactElement {
  const unsyncedCount = useUnsyncedCount();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (isConfirmingRemoval) {
    const unsyncedNote =
      unsyncedCount > 0 ? ` That includes ${formatCount(unsyncedCount, 'change')} that never synced.` : '';
    return (
      <ConfirmSheet
        title="Remove this phone’s books?"
        message={`The books, receipt photos and settings on this phone will be deleted.${unsyncedNote} This can’t be undone.`}
        confirmLabel="Remove and sign in"
        isDestructive
        onConfirm={() => onChoose('replace')}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title="Add this phone’s books?" onClose={onClose}>
      <Text color="textSecondary">
        The books on this phone were synced under an earlier sign-in, which may be someone else’s. Should they
        be added to {email}?
      </Text>
      <Button label="Add them to this account" onPress={() => onChoose('merge')} />
      <Button
        label="Remove them from this phone"
        variant="destructive"
        onPress={() => setIsConfirmingRemoval(true)}
      />
    </BottomSheet>
  );
}
