import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useShowToast } from '@/components/overlays';
import { Text } from '@/components/Text';
import { useIsPaid } from '@/store/hooks';
import { useSyncController } from '@/sync/hooks';

export function DeleteCloudDataSheet({ onClose }: { onClose: () => void }): ReactElement {
  const showToast = useShowToast();
  const isPaid = useIsPaid();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: useSyncController().deleteCloudData,
    onSuccess: () => showToast({ message: 'Cloud data deleted. Your books are still on this phone.' }),
  });
  return (
    <BottomSheet title="Delete your cloud data?" onClose={() => isPending || onClose()}>
      <Text color="textSecondary">
        This removes your books and your sign-in from the server, and signs out all your phones. It can’t be
        undone. The books on this phone stay.
      </Text>
      {isPaid && <Notice tone="accent" message="A paid plan on this sign-in is deleted with it." />}
      {isError && (
        <Notice tone="negative" message="The deletion didn’t finish. Check your connection and try again." />
      )}
      <Button label="Delete cloud data" variant="destructive" isBusy={isPending} onPress={() => mutate()} />
      {!isPending && <Button label="Cancel" variant="secondary" onPress={onClose} />}
    </BottomSheet>
  );
}
