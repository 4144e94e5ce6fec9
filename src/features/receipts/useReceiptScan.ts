import { useMutation } from '@tanstack/react-query';

import { useShowToast } from '@/components/overlays';
import { parseReceipt, type ParsedReceipt } from '@/domain/capture/receipt/parseReceipt';
import { createReceiptDraft } from '@/domain/capture/receipt/receiptDraft';
import { useAppNavigation } from '@/navigation/hooks';
import type { PickedImage } from '@/services/imagePicker';
import { useServices } from '@/services/services';
import { addDraft } from '@/store/commands/drafts';
import { useAppStore } from '@/store/hooks';

interface ScanRequest {
  image: PickedImage;
  /** Null saves the draft without its image. */
  receiptId: string | null;
}

interface ScanResult {
  draftId: string;
  receipt: ParsedReceipt;
}

interface ReceiptScan {
  /** The image that is being read, or whose scan failed. */
  image: PickedImage | undefined;
  failure: 'imageNotSaved' | 'draftNotSaved' | null;
  scanImage: (image: PickedImage) => void;
  retryScan: () => void;
  continueWithoutImage: () => void;
}

class ImageNotSavedError extends Error {}

/** Turns an image into a pending draft, and then replaces the screen with the draft's review. */
export function useReceiptScan(): ReceiptScan {
  const { createId, mediaStore, textRecognizer } = useServices();
  const store = useAppStore();
  const navigation = useAppNavigation();
  const showToast = useShowToast();

  async function saveScan({ image, receiptId }: ScanRequest): Promise<ScanResult> {
    if (receiptId) {
      await mediaStore.put(receiptId, image.bytes).catch((cause: unknown) => {
        throw new ImageNotSavedError(`MediaStore.put failed for id ${receiptId}`, { cause });
      });
    }
    // A recognizer that fails has read nothing, and the draft still keeps the image.
    const lines = await textRecognizer.recognizeLines(image.uri).catch(() => []);
    const { books, today } = store.getState();
    const receipt = parseReceipt(lines, today);
    const draft = await addDraft(store, createReceiptDraft(books, receipt, receiptId, today));
    return { draftId: draft.id, receipt };
  }

  function openReview({ draftId, receipt }: ScanResult): void {
    if (receipt.totalCents === null) {
      navigation.replace('ExpenseForm', { id: draftId });
      showToast({ message: 'Couldn’t read the total. Type it in.', isError: true });
      return;
    }
    navigation.replace('Drafts');
    if (receipt.date === null) showToast({ message: 'No date found, so it’s dated today.', isError: true });
  }

  const { mutate, variables: request, error } = useMutation({ mutationFn: saveScan });
  // A callback given to `mutate` is skipped after unmounting, so a closed screen does not navigate.
  const startScan = (scanRequest: ScanRequest): void => mutate(scanRequest, { onSuccess: openReview });
  return {
    image: request?.image,
    failure: error && (error instanceof ImageNotSavedError ? 'imageNotSaved' : 'draftNotSaved'),
    scanImage: (image) => startScan({ image, receiptId: createId() }),
    retryScan: () => request && startScan(request),
    continueWithoutImage: () => request && startScan({ ...request, receiptId: null }),
  };
}
