import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useShowToast } from '@/components/overlays';
import { Text } from '@/components/Text';
import { formatCount } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { eraseLocalData } from '@/store/commands/eraseLocalData';
import { useAppStore } from '@/store/hooks';
import { useUnsyncedCount } from '@/sync/hooks';
import { useSignOut } from '@/sync/useSignOut';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const services = useServices();
  const showToast = useShowToast();
  const signOut = useSignOut();
  const unsyncedCount = useUnsyncedCount();
  const [removesBooks, setRemovesBooks] = useState(false);
  // Signing out unmounts this sheet, so both outcomes are toasts.
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      await signOut();
      if (!removesBooks) return showToast({ message: 'Signed out. Your books are still on this phone.' });
      await eraseLocalData(store, services);
      navigation.popToTop();
      showToast({ message: 'Signed out and removed from this phone' });
    },
    onError: () => showToast({ message: 'That didn’t finish. Check Settings and try again.', isError: true }),
  });

  const unsyncedNotice = unsyncedCount > 0 && (
    <Notice
      tone={removesBooks ? 'negative' : 'accent'}
      icon="cloud-offline-outline"
      title={`${formatCount(unsyncedCount, 'change hasn’t', 'changes haven’t')} synced`}
      message={
        removesBooks
          ? 'Anything that hasn’t synced will be lost for good.'
          : 'Keep your books on this phone, and they’ll sync when you sign in again.'
      }
    />
  );
  if (removesBooks) {
    return (
      <BottomSheet title="Remove your books?" onClose={onClose}>
        <Text color="textSecondary">
          What has synced stays in the cloud. Receipt photos and settings are only on this phone, and will be
          deleted.
        </Text>
        {unsyncedNotice}
        <Button
          label="Remove and sign out"
          variant="destructive"
          isBusy={isPending}
          onPress={() => mutate()}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="Sign out?" onClose={onClose}>
      <Text color="textSecondary">
        This phone will stop syncing, and the cloud keeps its copy. Do you want to keep your books on this
        phone too?
      </Text>
      {unsyncedNotice}
      <Button label="Keep books and sign out" isBusy={isPending} onPress={() => mutate()} />
      <Button
        label="Remove books from this phone"
        variant="destructive"
        onPress={() => setRemovesBooks(true)}
      />
    </BottomSheet>
  );
}
