import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { BackupError } from '@/store/backup/format';

import { SIZE_LIMITS_TEXT } from './describeRefusal';
import { TaskProgress } from './TaskProgress';
import type { BackupMutation } from './useSaveBackup';

interface BackupButtonProps extends Pick<ComponentProps<typeof Button>, 'label' | 'variant'> {
  backup: BackupMutation;
}

export function BackupButton({ backup, ...buttonProps }: BackupButtonProps): ReactElement {
  if (backup.isPending) return <TaskProgress label="Making your backup" fraction={backup.fraction} />;
  return (
    <Button {...buttonProps} icon="share-outline" onPress={() => backup.mutate({ includesImages: true })} />
  );
}

/** The outcome of the last attempt. */
export function BackupNotice({ backup }: { backup: BackupMutation }): ReactElement | null {
  if (backup.isError) {
    const withoutImages = {
      label: 'Back up without photos',
      onPress: () => backup.mutate({ includesImages: false }),
    };
    return (
      <Notice
        tone="negative"
        title="The backup wasn’t made"
        message={
          backup.error instanceof BackupError
            ? `There is too much for one file. ${SIZE_LIMITS_TEXT}`
            : 'Nothing was changed. Your phone may be out of storage. Free some space and try again.'
        }
        actions={backup.variables.includesImages ? [withoutImages] : undefined}
      />
    );
  }
  if (!backup.isSuccess) return null;
  if (!backup.isSaved) {
    return (
      <Notice
        icon="help-circle-outline"
        title="Did you save the file?"
        message="It protects your books only if you saved or sent it somewhere other than this phone."
        actions={[
          { label: 'Yes, it’s saved', onPress: backup.confirmSaved },
          { label: 'Not yet', onPress: backup.reset },
        ]}
      />
    );
  }
  const { hasDamagedValues } = backup.data;
  const reminder = 'Keep the file to restore your books on any phone.';
  return (
    <Notice
      tone={hasDamagedValues ? 'accent' : 'positive'}
      icon="checkmark-circle-outline"
      title={backup.variables.includesImages ? 'Backup made' : 'Backup made, without photos'}
      message={hasDamagedValues ? `${reminder} It also holds damaged data that can’t be restored.` : reminder}
    />
  );
}
