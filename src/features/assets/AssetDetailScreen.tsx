import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/Icon';
import { DetailRow, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Caption, Text } from '@/components/Text';
import { useCommitAndClose } from '@/components/useCommitAndClose';
import { useDoubleTapGuard } from '@/components/useDoubleTapGuard';
import { useWriteAction } from '@/components/useWriteAction';
import { getYear } from '@/domain/dates';
import { formatDate, formatMoney, joinDetails } from '@/domain/format';
import { deleteRecord } from '@/domain/ledger/changes';
import type { Asset } from '@/domain/ledger/records';
import { METHOD_LABELS } from '@/domain/tax/depreciation/assetForm';
import { isConversionPending } from '@/domain/tax/depreciation/conversion';
import { getBonusPercent, isDepreciable } from '@/domain/tax/depreciation/vintage';
import { ReceiptPreview } from '@/features/receipts/ReceiptPreview';
import { useAppNavigation, useRouteParams } from '@/navigation/hooks';
import { useBooks, useCollection, useSelectedYear } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

import { BonusSwitch } from './BonusSwitch';
import { ScheduleTable } from './ScheduleTable';
import { useScheduleColumns } from './useScheduleColumns';

function ScheduleSection({ asset }: { asset: Asset }): ReactElement | null {
  const navigation = useAppNavigation();
  const books = useBooks();
  const year = useSelectedYear();
  const columns = useScheduleColumns(books, asset.id, year);
  if (isConversionPending(books, asset.id)) {
    return (
      <Notice
        tone="accent"
        title="Still deducted as an expense"
        message="Turning it into an asset didn’t finish. Save it again to finish, or delete this asset to keep the expense."
        actions={[{ label: 'Finish', onPress: () => navigation.navigate('AssetForm', { id: asset.id }) }]}
      />
    );
  }
  if (!isDepreciable(asset)) {
    return (
      <Notice tone="neutral" message="An asset retired in the year you first used it gets no depreciation." />
    );
  }
  if (columns.length === 0) return null;
  const hasCarryover = columns.some(({ schedule }) => schedule.years.some((row) => row.carryoverCents > 0));
  const carryoverText = hasCarryover ? ' Part of Section 179 waits for a year with enough income.' : '';
  return (
    <Section
      title="Deduction by year"
      footnote={`Tap an amount to see how it is worked out.${carryoverText}`}
    >
      <ScheduleTable columns={columns} selectedYear={year} />
    </Section>
  );
}

function AssetDetails({ asset }: { asset: Asset }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <View style={styles.headline}>
        <IconTile icon="cube-outline" tone="violet" size={56} />
        <Text variant="subtitle" align="center" selectable>
          {asset.name}
        </Text>
        <Caption align="center">
          {joinDetails(METHOD_LABELS[asset.method], `${asset.lifeYears} years`)}
        </Caption>
      </View>
      <ScheduleSection asset={asset} />
      <ListCard>
        <DetailRow label="Cost" value={formatMoney(asset.costCents)} />
        <DetailRow label="Business use" value={`${asset.businessUsePct}%`} />
        <DetailRow label="Section 179" value={asset.s179Cents > 0 ? formatMoney(asset.s179Cents) : null} />
        <DetailRow label="First used" value={formatDate(asset.placedInService)} />
      </ListCard>
      {asset.receiptId && <ReceiptPreview receiptId={asset.receiptId} />}
      <ListCard>
        {getBonusPercent(asset) > 0 && <BonusSwitch year={getYear(asset.placedInService)} />}
        <ListRow
          title={asset.retiredOn ? `Retired ${formatDate(asset.retiredOn)}` : 'Retire this asset'}
          titleVariant="bodyMedium"
          subtitle={
            asset.retiredOn
              ? 'Change the date or put it back in use'
              : 'Sold, broken or no longer used for work'
          }
          hasChevron
          onPress={() => navigation.navigate('AssetRetirement', { asset })}
        />
      </ListCard>
    </>
  );
}

export function AssetDetailScreen(): ReactElement {
  const { id } = useRouteParams<'AssetDetail'>();
  const navigation = useAppNavigation();
  const commitAndClose = useCommitAndClose();
  const runWrite = useWriteAction();
  const guard = useDoubleTapGuard();
  // Keeps the asset on screen while the screen slides away after Delete.
  const [deletedAsset, setDeletedAsset] = useState<Asset>();
  const asset = useCollection('assets').get(id) ?? deletedAsset;

  if (!asset) {
    return (
      <Screen title="Asset">
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title="This asset is no longer in your books"
          message="It was deleted, or turned back into an expense."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const deleteAsset = (): void => {
    setDeletedAsset(asset);
    runWrite(() => commitAndClose([deleteRecord('assets', id)], `${asset.name} deleted`));
  };
  return (
    <Screen
      title="Asset"
      headerAction={
        <Button label="Edit" variant="plain" onPress={() => navigation.navigate('AssetForm', { id })} />
      }
      hasDisclaimer
    >
      <AssetDetails asset={asset} />
      <Button label="Delete asset" variant="destructive" onPress={() => guard(deleteAsset)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ headline: { alignItems: 'center', gap: SPACING.xs } });
