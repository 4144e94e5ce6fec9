import { useRef, useState } from 'react';

import type { ImageSource, PickedImage } from '@/services/imagePicker';
import { useServices } from '@/services/services';

export type PickFailure = 'denied' | 'failed';

interface ImagePick {
  /** The source that is open, or whose image is being resized. */
  activeSource: ImageSource | null;
  failure: PickFailure | null;
  /** Resolves to null when the pick is cancelled or fails, or while another is open. */
  pickImage: (source: ImageSource) => Promise<PickedImage | null>;
}

export function useImagePick(): ImagePick {
  const { imagePicker } = useServices();
  const [activeSource, setActiveSource] = useState<ImageSource | null>(null);
  const [failure, setFailure] = useState<PickFailure | null>(null);
  const isActiveRef = useRef(false);

  async function pickImage(source: ImageSource): Promise<PickedImage | null> {
    if (isActiveRef.current) return null;
    isActiveRef.current = true;
    setActiveSource(source);
    setFailure(null);
    const result = await imagePicker.pickImage(source).catch(() => ({ status: 'failed' as const }));
    isActiveRef.current = false;
    setActiveSource(null);
    if (result.status === 'picked') return result.image;
    if (result.status !== 'cancelled') setFailure(result.status);
    return null;
  }

  return { activeSource, failure, pickImage };
}
