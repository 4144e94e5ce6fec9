import { useMutation } from '@tanstack/react-query';
import { useField } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/Button';
import { RowFrame } from '@/components/Card';
import { FieldError } from '@/components/form/FieldRow';
import { RowContent } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { OptionSheet, type Option } from '@/components/OptionSheet';
import { Touchable } from '@/components/Touchable';
import type { ImageSource, PickedImage } from '@/services/imagePicker';
import { useServices } from '@/services/services';
import { RADII, SPACING } from '@/theme/metrics';
import { createStylesHook, useTheme } from '@/theme/theme';

import { PickFailureNotice } from './PickFailureNotice';
import { ReceiptPreview } from './ReceiptPreview';
import { useImagePick } from './useImagePick';

const SOURCE_OPTIONS: Option<ImageSource>[] = [
  { value: 'camera', label: 'Take a photo', icon: 'camera-outline' },
  { value: 'library', label: 'Choose from library', icon: 'images-outline', tone: 'violet' },
];

function AddReceiptButton({ isBusy, onPress }: { isBusy: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-busy={isBusy} disabled={isBusy} onPress={onPress} style={useStyles().addButton}>
      <RowContent
        icon="camera-outline"
        title={isBusy ? 'Adding the photo…' : 'Add a receipt'}
        subtitle={isBusy ? 'It stays on this phone' : 'Take a photo or choose one'}
        trailing={isBusy && <ActivityIndicator color={colors.primary} />}
      />
    </Touchable>
  );
}

/** Edits the form's `receiptId`. A replaced or removed image stays stored until the next launch, for Undo. */
export function ReceiptField(): ReactElement {
  const styles = useStyles();
  const { createId, mediaStore } = useServices();
  const pick = useImagePick();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const imageWrite = useMutation({
    async mutationFn(image: PickedImage) {
      const id = createId();
      await mediaStore.put(id, image.bytes);
      return id;
    },
  });
  const isBusy = pick.activeSource !== null || imageWrite.isPending;
  // Saving the form now would silently leave the photo out.
  const [{ value: receiptId }, { error }, { setValue, setError }] = useField<string | null>({
    name: 'receiptId',
    validate: () => (isBusy ? 'Wait for the photo, then save.' : undefined),
  });
  useEffect(() => {
    if (error && !isBusy) setError(undefined);
  }, [error, isBusy, setError]);

  function storeImage(image: PickedImage): void {
    imageWrite.mutate(image, { onSuccess: (id) => setValue(id, false) });
  }

  async function attachImage(source: ImageSource): Promise<void> {
    imageWrite.reset();
    const image = await pick.pickImage(source);
    if (image) storeImage(image);
  }

  return (
    <>
      {/* The field ends its form, so a message below it would be out of view. */}
      <FieldError name="receiptId" />
      {pick.failure && (
        <PickFailureNotice
          failure={pick.failure}
          libraryAction={{ label: 'Choose from library', onPress: () => attachImage('library') }}
        />
      )}
      {imageWrite.isError && (
        <Notice
          tone="negative"
          message="The photo couldn’t be saved. Your phone may be out of storage. You can still save without it."
          actions={[{ label: 'Try again', onPress: () => storeImage(imageWrite.variables) }]}
        />
      )}
      {receiptId && !isBusy ? (
        <ReceiptPreview receiptId={receiptId}>
          <RowFrame style={styles.actions}>
            <Button
              label="Replace"
              accessibilityLabel="Replace receipt"
              variant="secondary"
              isCompact
              style={styles.action}
              onPress={() => setIsSheetOpen(true)}
            />
            <Button
              label="Remove"
              accessibilityLabel="Remove receipt"
              variant="destructive"
              isCompact
              style={styles.action}
              onPress={() => setValue(null)}
            />
          </RowFrame>
        </ReceiptPreview>
      ) : (
        <AddReceiptButton isBusy={isBusy} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={receiptId ? 'Replace the receipt' : 'Add a receipt'}
          options={SOURCE_OPTIONS}
          onSelect={attachImage}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  addButton: {
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, paddingVertical: SPACING.md },
  action: { flexGrow: 1 },
}));
