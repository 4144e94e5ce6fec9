import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RowContent } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';

import { useFileExport, type ExportState } from './useFileExport';

function ExportProgress({ state, onCancel }: { state: ExportState; onCancel: () => void }): ReactElement {
  const { colors } = useTheme();
  const isPreparing = state.status === 'preparing';
  const title = isPreparing ? `Preparing your ${state.format.toUpperCase()}` : 'Opening the share sheet';
  return (
    <Card aria-live="polite">
      <RowContent
        leading={<ActivityIndicator color={colors.primary} />}
        title={title}
        subtitle={`Step ${isPreparing ? 1 : 2} of 2`}
        trailing={isPreparing && <Button label="Cancel" variant="plain" onPress={onCancel} />}
      />
      <ProgressBar label={title} fraction={isPreparing ? 1 / 3 : 2 / 3} />
    </Card>
  );
}

function ExportResult({ format, status }: ExportState): ReactElement {
  const formatName = format.toUpperCase();
  if (status === 'cancelled') return <Notice tone="neutral" message="Export canceled. Nothing was shared." />;
  if (status === 'closed') {
    return (
      <Notice
        tone="positive"
        icon="checkmark-circle-outline"
        title={`Your ${formatName} was created`}
        message="If you closed the sheet without sending or saving it, share it again."
      />
    );
  }
  return (
    <Notice
      tone="negative"
      title={`Couldn’t ${status === 'prepareFailed' ? 'create' : 'share'} the ${formatName}`}
      message="Your books are unchanged. Check that your phone has free space, then try again."
    />
  );
}

/** `hasPacket` is false for a year without rate tables, which has only the CSV. */
export function ExportFooter({ year, hasPacket }: { year: number; hasPacket: boolean }): ReactElement {
  const { state, startExport, cancelExport } = useFileExport();
  if (state?.status === 'preparing' || state?.status === 'sharing') {
    return <ExportProgress state={state} onCancel={cancelExport} />;
  }
  return (
    <>
      {state?.year === year && <ExportResult {...state} />}
      <View style={styles.buttons}>
        <Button
          label="Share CSV"
          icon="grid-outline"
          variant={hasPacket ? 'tinted' : 'primary'}
          style={styles.button}
          onPress={() => startExport('csv', year)}
        />
        {hasPacket && (
          <Button
            label="Share PDF"
            icon="document-text-outline"
            style={styles.button}
            onPress={() => startExport('pdf', year)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
