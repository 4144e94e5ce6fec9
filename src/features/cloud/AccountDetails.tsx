import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card, ListCard } from '@/components/Card';
import { DetailRow, ListRow, RowContent } from '@/components/ListRow';
import { Footnote, Section } from '@/components/Section';
import { formatCount, formatInteger } from '@/domain/format';
import type { RecordKey } from '@/domain/sync/envelope';
import type { Account } from '@/services/cloudBackend';
import { useBooks, useToday } from '@/store/hooks';
import { useAccountState, useSyncController, useUnsyncedCount } from '@/sync/hooks';

import { DeleteCloudDataSheet } from './DeleteCloudDataSheet';
import { COLLECTION_STYLES, getRecordTitle } from './describeRecord';
import { describeSyncStatus, formatSyncTime } from './describeSyncStatus';
import { SignOutSheet } from './SignOutSheet';

const MAX_LISTED_COUNT = 10;

function RefusedRecords({ keys }: { keys: readonly RecordKey[] }): ReactElement {
  const books = useBooks();
  const unlistedCount = keys.length - MAX_LISTED_COUNT;
  return (
    <Section
      title="Only on this phone"
      detail={unlistedCount > 0 ? `And ${formatInteger(unlistedCount)} more` : undefined}
      footnote="These still count in your totals here. Edit one, or sync now, to try again."
    >
      <ListCard>
        {keys.slice(0, MAX_LISTED_COUNT).map(({ collection, id }) => {
          const { label, icon, tone } = COLLECTION_STYLES[collection];
          const record = books[collection].get(id);
          const title = record ? getRecordTitle(books, collection, record) : 'Deleted';
          return (
            <ListRow
              key={`${collection}/${id}`}
              icon={icon}
              tone={tone}
              title={title}
              subtitle={label}
              isSingleLine
            />
          );
        })}
      </ListCard>
    </Section>
  );
}

export function AccountDetails({ account }: { account: Account }): ReactElement {
  const controller = useSyncController();
  const status = useAccountState((state) => state.status);
  const unsyncedCount = useUnsyncedCount();
  const today = useToday();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const { message, ...description } = describeSyncStatus(status);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Card aria-live="polite">
        <RowContent {...description} titleVariant="heading" subtitle={message} />
        {status.phase !== 'offline' && (
          <Button
            label="Sync now"
            variant="tinted"
            isCompact
            isBusy={status.phase === 'syncing'}
            onPress={controller.resume}
          />
        )}
      </Card>
      <ListCard>
        <DetailRow
          label="Not synced"
          value={unsyncedCount > 0 ? formatCount(unsyncedCount, 'change') : 'Nothing'}
        />
        <DetailRow label="Last synced" value={formatSyncTime(status.lastSyncedAt, today)} />
      </ListCard>
      <Footnote>
        If two phones change the same thing, the later change is kept and the other waits in Drafts. Receipt
        photos stay on the phone that took them.
      </Footnote>
      {status.refusedKeys.length > 0 && <RefusedRecords keys={status.refusedKeys} />}
      <Section title="Account">
        <ListCard>
          <ListRow icon="mail-outline" title="Signed in as" subtitle={account.email} />
          <ListRow
            icon="log-out-outline"
            tone="neutral"
            title="Sign out"
            hasChevron
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            icon="trash-outline"
            tone="negative"
            title="Delete my cloud data"
            titleColor="negative"
            hasChevron
            onPress={() => setOpenSheet('delete')}
          />
        </ListCard>
      </Section>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'delete' && <DeleteCloudDataSheet onClose={closeSheet} />}
    </>
  );
}
