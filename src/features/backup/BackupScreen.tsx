import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { Footnote, Section } from '@/components/Section';
import { SummarySurface } from '@/components/SummaryCard';
import { Caption, Text } from '@/components/Text';
import { formatCount } from '@/domain/format';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { countEntries } from '@/store/backup/summarizeBackup';
import { listBackupImageIds } from '@/store/backup/writeBackup';
import { useAppStore, useBooks } from '@/store/hooks';

import { BackupButton, BackupNotice } from './BackupControls';
import { EraseSheet } from './EraseSheet';
import { useLastBackupLabel } from './useLastBackupLabel';
import { useSaveBackup } from './useSaveBackup';

function BackupStatusCard(): ReactElement {
  const store = useAppStore();
  const { mediaStore } = useServices();
  const lastBackupLabel = useLastBackupLabel();
  const entryCount = countEntries(useBooks());
  const { data: imageIds = [] } = useQuery({
    // A restore changes the entry count after it has written its images.
    queryKey: ['backupImageIds', entryCount],
    queryFn: () => listBackupImageIds(store.getState(), mediaStore),
  });
  const entryText = formatCount(entryCount, 'entry', 'entries');
  const imageText = imageIds.length > 0 ? ` and ${formatCount(imageIds.length, 'receipt photo')}` : '';
  return (
    <SummarySurface>
      <Caption color="onSummarySecondary">Last backup</Caption>
      <Text variant="title" color="onSummary" maxFontSizeMultiplier={1.6}>
        {lastBackupLabel ?? 'None yet'}
      </Text>
      <Caption color="onSummarySecondary">{`${entryText}${imageText} on this phone`}</Caption>
    </SummarySurface>
  );
}

export function BackupScreen(): ReactElement {
  const navigation = useAppNavigation();
  const backup = useSaveBackup();
  const [isEraseSheetOpen, setIsEraseSheetOpen] = useState(false);
  return (
    <Screen title="Backup and restore">
      <BackupStatusCard />
      <BackupButton backup={backup} label="Back up now" />
      <BackupNotice backup={backup} />
      <Footnote>
        One file with all your books and receipt photos, free and with no sign-in. It has no password, so keep
        it somewhere private, such as your own iCloud Drive or Google Drive.
      </Footnote>
      <Section title="Restore">
        <ListCard>
          <ListRow
            icon="download-outline"
            tone="violet"
            title="Restore a backup"
            subtitle="Your newer edits are kept"
            hasChevron
            onPress={() => navigation.navigate('Restore')}
          />
        </ListCard>
      </Section>
      <Section title="Start over">
        <ListCard>
          <ListRow
            icon="trash-outline"
            tone="negative"
            title="Erase this phone’s data"
            titleColor="negative"
            subtitle="Books, receipt photos and settings"
            onPress={() => setIsEraseSheetOpen(true)}
          />
        </ListCard>
      </Section>
      {isEraseSheetOpen && <EraseSheet backup={backup} onClose={() => setIsEraseSheetOpen(false)} />}
    </Screen>
  );
}
