import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { SPACING } from '@/theme/metrics';

function ReceiptRow({ receiptId }: { receiptId: string }): ReactElement {
  const { mediaStore } = useServices();
  const navigation = useAppNavigation();
  const {
    data: imageUri,
    isPending,
    isError,
  } = useQuery({
    queryKey: ['receiptUri', receiptId],
    queryFn: () => mediaStore.getUri(receiptId),
  });

  if (isPending) return <ListRow icon="receipt-outline" tone="neutral" title="Receipt" subtitle="Opening…" />;
  if (isError) {
    return (
      <ListRow
        icon="alert-circle-outline"
        tone="negative"
        title="Receipt"
        subtitle="The photo couldn’t be opened."
      />
    );
  }
  if (!imageUri) {
    return (
      <ListRow
        icon="phone-portrait-outline"
        tone="neutral"
        title="Receipt kept on another phone"
        subtitle="Photos aren’t synced. A backup from that phone includes them."
      />
    );
  }
  return (
    <ListRow
      leading={<Image source={imageUri} contentFit="cover" style={styles.thumbnail} />}
      title="Receipt"
      subtitle="Tap to zoom"
      hasChevron
      accessibility={{ 'aria-label': 'View receipt' }}
      onPress={() => navigation.navigate('Receipt', { imageUri })}
    />
  );
}

/** A card that opens the stored image. `children` are further rows. */
export function ReceiptPreview({
  receiptId,
  children,
}: {
  receiptId: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <ListCard>
      <ReceiptRow receiptId={receiptId} />
      {children}
    </ListCard>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 72, borderRadius: SPACING.sm } });
