import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { eraseLocalData } from '@/store/commands/eraseLocalData';
import { useAppStore } from '@/store/hooks';
import { useSignOut } from '@/sync/useSignOut';

import { BackupButton, BackupNotice } from './BackupControls';
import type { BackupMutation } from './useSaveBackup';

export function EraseSheet({
  backup,
  onClose,
}: {
  backup: BackupMutation;
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const services = useServices();
  const signOut = useSignOut();
  const erase = useMutation({
    async mutationFn() {
      // Sync stops first, or it would pull the erased records again.
      await signOut();
      await eraseLocalData(store, services);
    },
    onSuccess() {
      onClose();
      navigation.popToTop();
    },
  });

  return (
    <BottomSheet title="Erase this phone’s data?" onClose={() => erase.isPending || onClose()}>
      <Text color="textSecondary">
        Your books, receipt photos and settings will be removed from this phone. This can’t be undone without
        a backup.
        {services.cloud &&
          ' If you use cloud sync, you’ll be signed out, and what has already synced stays in the cloud.'}
      </Text>
      {erase.isError ? (
        <Notice tone="negative" message="Not everything could be erased. Try again." />
      ) : (
        <BackupNotice backup={backup} />
      )}
      {erase.isIdle && (
        <BackupButton backup={backup} label={backup.isSaved ? 'Back up again' : 'Back up first'} />
      )}
      {!backup.isPending && (
        <Button
          label="Erase everything"
          variant="destructive"
          isBusy={erase.isPending}
          onPress={() => erase.mutate()}
        />
      )}
      {!erase.isPending && <Button label="Cancel" variant="secondary" onPress={onClose} />}
    </BottomSheet>
  );
}
