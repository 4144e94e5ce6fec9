import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/format';
import { COLLECTION_NAMES } from '@/domain/ledger/books';
import { BackupButton, BackupNotice } from '@/features/backup/BackupControls';
import { COLLECTION_LABELS } from '@/features/backup/collectionLabels';
import { useShareBackup } from '@/features/backup/useSaveBackup';
import { useServices } from '@/services/services';
import { countEntries } from '@/store/backup/summarizeBackup';
import { quarantineDamagedShards } from '@/store/persistence/damagedValues';
import { findKeyCollection } from '@/store/persistence/layout';
import { loadStoredData, type DamagedLoad } from '@/store/persistence/loadStoredData';

import { RecoveryPage } from './RecoveryPage';

interface DamagedBooksScreenProps {
  failure: DamagedLoad;
  onReload: () => Promise<void>;
}

function DamageCard({ damagedKeys, readableData }: DamagedLoad): ReactElement {
  const damagedCollections = new Set(damagedKeys.map(findKeyCollection));
  const labels = COLLECTION_NAMES.filter((name) => damagedCollections.has(name)).map(
    (name) => COLLECTION_LABELS[name],
  );
  return (
    <ListCard>
      <ListRow
        icon="checkmark-circle-outline"
        tone="positive"
        title="Still readable"
        subtitle={formatCount(countEntries(readableData.books), 'entry', 'entries')}
      />
      <ListRow
        icon="alert-circle-outline"
        tone="negative"
        title="Some may be missing"
        subtitle={labels.join(', ')}
      />
    </ListCard>
  );
}

export function DamagedBooksScreen({ failure, onReload }: DamagedBooksScreenProps): ReactElement {
  const { storage } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const backup = useShareBackup(() => failure.readableData);
  const retry = useMutation({
    async mutationFn() {
      const result = await loadStoredData(storage, failure.damagedKeys);
      if (result.status === 'loaded') await onReload();
    },
  });
  const openRest = useMutation({
    async mutationFn() {
      await quarantineDamagedShards(storage, failure.damagedKeys);
      await onReload();
    },
  });

  const actions = (
    <>
      <BackupNotice backup={backup} />
      {openRest.isError && (
        <Notice
          tone="negative"
          message="The rest couldn’t be opened. Your phone may be out of storage. Free some space and try again."
        />
      )}
      {retry.isSuccess && openRest.isIdle && backup.isIdle && (
        <Notice tone="negative" message="That part still can’t be read." />
      )}
      <BackupButton backup={backup} label="Save a copy" variant={backup.isSaved ? 'secondary' : 'primary'} />
      {!backup.isPending && (
        <>
          <Button
            label="Open the rest"
            variant={backup.isSaved ? 'primary' : 'secondary'}
            isBusy={openRest.isPending}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button label="Try again" variant="plain" isBusy={retry.isPending} onPress={() => retry.mutate()} />
        </>
      )}
    </>
  );
  return (
    <RecoveryPage
      icon="warning-outline"
      tone="accent"
      title="Part of your books can’t be read"
      message="Nothing has been changed or erased. Save a copy of what’s here, then open the rest. A backup or cloud sync can bring back what’s missing."
      actions={actions}
    >
      <DamageCard {...failure} />
      {isSheetOpen && (
        <ConfirmSheet
          title="Open without the damaged part?"
          message="The damaged part will be set aside. Your totals and tax figures may be wrong until you restore a backup or add what’s missing."
          confirmLabel="Set it aside and open"
          onConfirm={() => openRest.mutate()}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </RecoveryPage>
  );
}
