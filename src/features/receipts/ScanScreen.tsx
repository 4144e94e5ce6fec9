import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { NOT_SAVED_MESSAGE } from '@/components/useWriteAction';
import type { ImageSource } from '@/services/imagePicker';
import { SPACING } from '@/theme/metrics';

import { PickFailureNotice } from './PickFailureNotice';
import { ScanFrame } from './ScanFrame';
import { useImagePick } from './useImagePick';
import { useReceiptScan } from './useReceiptScan';

const TITLE = 'Scan a receipt';

function ScanCaption({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.caption} aria-live="polite">
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      <Badge tone="positive" icon="lock-closed" label="Stays on this phone" />
    </View>
  );
}

export function ScanScreen(): ReactElement {
  const pick = useImagePick();
  const scan = useReceiptScan();
  const guard = useDoubleTapGuard();

  async function scanFrom(source: ImageSource): Promise<void> {
    const image = await pick.pickImage(source);
    if (image) scan.scanImage(image);
  }

  if (scan.failure) {
    const isImageFailure = scan.failure === 'imageNotSaved';
    const footer = (
      <>
        <Button label="Try again" onPress={() => guard(scan.retryScan)} />
        {isImageFailure && (
          <Button
            label="Continue without the photo"
            variant="secondary"
            onPress={() => guard(scan.continueWithoutImage)}
          />
        )}
      </>
    );
    return (
      <Screen title={TITLE} isModal footer={footer}>
        <Notice
          tone="negative"
          message={
            isImageFailure
              ? 'The photo couldn’t be saved. Your phone may be out of storage. You can still add the expense without it.'
              : NOT_SAVED_MESSAGE
          }
        />
        <ScanFrame imageUri={scan.image?.uri} />
      </Screen>
    );
  }

  if (scan.image) {
    return (
      <Screen title={TITLE} isModal>
        <ScanFrame imageUri={scan.image.uri} isScanning />
        <ScanCaption title="Reading your receipt…" message="Looking for the store, the total and the date." />
      </Screen>
    );
  }

  const isDenied = pick.failure === 'denied';
  const footer = (
    <>
      <Button
        label="Take a photo"
        icon="camera-outline"
        variant={isDenied ? 'secondary' : 'primary'}
        isBusy={pick.activeSource === 'camera'}
        onPress={() => scanFrom('camera')}
      />
      <Button
        label="Choose from library"
        icon="images-outline"
        variant={isDenied ? 'primary' : 'secondary'}
        isBusy={pick.activeSource === 'library'}
        onPress={() => scanFrom('library')}
      />
    </>
  );
  return (
    <Screen title={TITLE} isModal footer={footer}>
      {pick.failure && <PickFailureNotice failure={pick.failure} />}
      <ScanFrame />
      <ScanCaption
        title="Fit the whole receipt"
        message="Lay it flat, in good light. You’ll check the store, total and date before it counts."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'center', gap: 6, paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  message: { marginBottom: 6 },
});
