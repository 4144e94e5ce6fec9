import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** Closes on either answer. */
export function ConfirmSheet(props: ConfirmSheetProps): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive, onConfirm, onClose } = props;
  function confirm(): void {
    onClose();
    onConfirm();
  }
  return (
    <BottomSheet title={title} onClose={onClose}>
      <Text color="textSecondary">{message}</Text>
      <Button label={confirmLabel} variant={isDestructive ? 'destructive' : 'primary'} onPress={confirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onClose} />
    </BottomSheet>
  );
}
