import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Footnote } from '@/components/Section';
import { toIsoDate } from '@/domain/dates';
import { formatCount, formatDate } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';

import type { CheckedBackup } from './BackupContents';

export function RestoreResult({ backup, summary }: CheckedBackup): ReactElement {
  const navigation = useAppNavigation();
  const { conflictCount } = summary.effect;
  return (
    <>
      <EmptyState
        icon="checkmark-circle-outline"
        tone="positive"
        title="Backup restored"
        message={`It was made on ${formatDate(toIsoDate(backup.createdAt))}. Check that anything you logged after that is in your books.`}
      />
      {conflictCount > 0 && (
        <ListCard>
          <ListRow
            icon="git-compare-outline"
            tone="accent"
            title={`${formatCount(conflictCount, 'draft')} to review`}
            subtitle="Edited both here and in the backup"
            hasChevron
            onPress={() => navigation.navigate('Drafts')}
          />
        </ListCard>
      )}
      <Footnote>
        A backup doesn’t include your subscription or payment reminders. On a new phone, set them up in
        Settings.
      </Footnote>
    </>
  );
}
