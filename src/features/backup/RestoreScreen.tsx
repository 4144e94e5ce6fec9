import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FeatureList, type Feature } from '@/components/FeatureList';
import { Notice } from '@/components/Notice';
import { useShowToast } from '@/components/overlays';
import { Screen } from '@/components/Screen';
import { Caption } from '@/components/Text';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { BackupError } from '@/store/backup/format';
import { readBackup } from '@/store/backup/readBackup';
import { restoreBackup } from '@/store/backup/restoreBackup';
import { summarizeBackup } from '@/store/backup/summarizeBackup';
import { useAppStore } from '@/store/hooks';

import { BackupContents, type CheckedBackup } from './BackupContents';
import { describeRefusal } from './describeRefusal';
import { RestoreResult } from './RestoreResult';
import { TaskProgress } from './TaskProgress';
import { useProgressMutation } from './useProgressMutation';

const TITLE = 'Restore a backup';

const FEATURES: Feature[] = [
  {
    icon: 'eye-outline',
    title: 'See what it holds first',
    subtitle: 'The whole file is checked before anything changes',
  },
  {
    icon: 'git-merge-outline',
    tone: 'positive',
    title: 'Newer edits are kept',
    subtitle: 'What you’ve changed or deleted since stays that way',
  },
  {
    icon: 'copy-outline',
    tone: 'accent',
    title: 'Nothing is counted twice',
    subtitle: 'It’s safe to restore the same file again',
  },
];

function RestoreReview({
  checked,
  onChooseFile,
}: {
  checked: CheckedBackup;
  onChooseFile: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const { mediaStore } = useServices();
  const showToast = useShowToast();
  const restore = useProgressMutation((_input: void, onProgress) =>
    restoreBackup(store, mediaStore, checked.backup, onProgress),
  );
  usePreventRemove(restore.isPending, () =>
    showToast({ message: 'Wait for the restore to finish', isError: true }),
  );

  if (restore.isSuccess) {
    const openDashboard = (): void => navigation.popTo('Home', { screen: 'Dashboard' });
    return (
      <Screen title={TITLE} footer={<Button label="Go to Dashboard" onPress={openDashboard} />}>
        <RestoreResult {...checked} />
      </Screen>
    );
  }

  const cause =
    restore.error instanceof BackupError
      ? 'The file can no longer be read. Choose it again'
      : 'Your phone may be out of storage. Free some space and try again';
  const footer = restore.isPending ? (
    <>
      <TaskProgress label="Restoring" fraction={restore.fraction} />
      <Caption align="center">Keep Milepenny open until this finishes.</Caption>
    </>
  ) : (
    <>
      <Button label={restore.isError ? 'Try again' : 'Restore'} onPress={() => restore.mutate()} />
      <Button label="Choose another file" variant="plain" onPress={onChooseFile} />
    </>
  );
  return (
    // The key resets the scroll offset, so that the error notice is visible.
    <Screen key={String(restore.isError)} title={TITLE} footer={footer}>
      {restore.isError && (
        <Notice
          tone="negative"
          title="The restore didn’t finish"
          message={`${cause} to bring in the rest. Nothing was lost, but your totals may be incomplete until then.`}
        />
      )}
      <BackupContents {...checked} />
    </Screen>
  );
}

export function RestoreScreen(): ReactElement {
  const store = useAppStore();
  const { documentPicker } = useServices();
  const [fileName, setFileName] = useState<string | null>(null);
  const check = useProgressMutation(async (_input: void, onProgress): Promise<CheckedBackup | null> => {
    setFileName(null);
    const file = await documentPicker.pickDocument();
    if (!file) return null;
    setFileName(file.name);
    const backup = await readBackup(file, onProgress);
    return { fileName: file.name, backup, summary: summarizeBackup(backup, store.getState()) };
  });
  const chooseFile = (): void => check.mutate();

  if (check.data) return <RestoreReview checked={check.data} onChooseFile={chooseFile} />;

  const footer =
    check.isPending && fileName !== null ? (
      <TaskProgress label="Checking the file" fraction={check.fraction} />
    ) : (
      <Button
        label={check.isError ? 'Choose another file' : 'Choose a file'}
        icon="folder-open-outline"
        isBusy={check.isPending}
        onPress={chooseFile}
      />
    );
  return (
    <Screen title={TITLE} footer={footer}>
      {check.isError ? (
        <EmptyState icon="alert-circle-outline" tone="negative" {...describeRefusal(check.error, fileName)} />
      ) : (
        <>
          <EmptyState
            icon="archive-outline"
            tone="violet"
            title="Bring your books back"
            message="Choose the file you saved from Milepenny. Its name starts with “Milepenny-backup”."
          />
          <Card>
            <FeatureList features={FEATURES} />
          </Card>
        </>
      )}
    </Screen>
  );
}
