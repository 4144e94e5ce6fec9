import type { ReactElement } from 'react';

import { StatusLabel } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { CardList } from '@/components/CardList';
import { EmptyState } from '@/components/EmptyState';
import { FigureRow } from '@/components/FigureRow';
import { ListRow } from '@/components/ListRow';
import { NoRatesState } from '@/components/NoRatesState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/Section';
import { FigureCard } from '@/components/SourceControls';
import { getYear } from '@/domain/dates';
import { formatMoney, formatShortMoney, joinDetails } from '@/domain/format';
import type { Asset } from '@/domain/ledger/records';
import { METHOD_LABELS } from '@/domain/tax/depreciation/assetForm';
import { isConversionPending } from '@/domain/tax/depreciation/conversion';
import { findDepreciationYear, type DepreciationYear } from '@/domain/tax/depreciation/schedules';
import {
  describeCaliforniaDepreciation,
  describeFederalDepreciation,
} from '@/domain/tax/figures/assetFigures';
import type { YearEstimate } from '@/domain/tax/yearEstimate';
import { useAppNavigation } from '@/navigation/hooks';
import { useBooks, useCollection, useSelectedYear, useYearEstimate } from '@/store/hooks';

import { BonusSwitch } from './BonusSwitch';

function AssetRow({ asset, row }: { asset: Asset; row: DepreciationYear | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const statusLabel =
    (isConversionPending(useBooks(), asset.id) && 'Still an expense') ||
    (row?.carryoverCents && 'Some carries over') ||
    (asset.retiredOn && `Retired ${getYear(asset.retiredOn)}`);
  return (
    <ListRow
      icon="cube-outline"
      tone={asset.retiredOn ? 'neutral' : 'violet'}
      title={asset.name}
      subtitle={joinDetails(
        METHOD_LABELS[asset.method],
        String(getYear(asset.placedInService)),
        formatShortMoney(asset.costCents),
      )}
      isSingleLine
      value={formatMoney(row?.totalCents ?? 0)}
      valueCaption={statusLabel ? <StatusLabel label={statusLabel} /> : undefined}
      onPress={() => navigation.navigate('AssetDetail', { id: asset.id })}
    />
  );
}

function AssetList({ assets, yearEstimate }: { assets: Asset[]; yearEstimate: YearEstimate }): ReactElement {
  const { year, profile, fullYear } = yearEstimate;
  const rowsById = new Map(
    fullYear.depreciation.federal.map((schedule) => [
      schedule.asset.id,
      findDepreciationYear(schedule, year),
    ]),
  );
  const header = (
    <>
      <FigureCard figure={describeFederalDepreciation(year, fullYear)} />
      <ListCard>
        {profile.isCaliforniaResident && (
          <FigureRow figure={describeCaliforniaDepreciation(year, fullYear)} />
        )}
        <BonusSwitch year={year} />
      </ListCard>
      <SectionHeader title="Your assets" detail={`Federal, ${year}`} />
    </>
  );
  return (
    <CardList
      items={assets}
      getKey={(asset) => asset.id}
      renderRow={(asset) => <AssetRow asset={asset} row={rowsById.get(asset.id)} />}
      header={header}
    />
  );
}

export function AssetsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const year = useSelectedYear();
  const yearEstimate = useYearEstimate(year);
  const assets = [...useCollection('assets').values()].sort((left, right) =>
    left.placedInService < right.placedInService ? 1 : -1,
  );
  const addAction = { label: 'Add an asset', onPress: () => navigation.navigate('AssetForm') };
  const screenProps = { title: 'Assets', hasYearSelector: true, hasDisclaimer: true };

  if (yearEstimate && assets.length > 0) {
    return (
      <Screen {...screenProps} footer={<Button {...addAction} />} isScrollable={false}>
        <AssetList assets={assets} yearEstimate={yearEstimate} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps}>
      {yearEstimate ? (
        <EmptyState
          icon="cube-outline"
          tone="violet"
          title="No assets yet"
          message="Add equipment that lasts for years, like a computer, camera or desk. You can deduct its cost at once or over time."
          action={addAction}
        />
      ) : (
        <NoRatesState year={year} />
      )}
    </Screen>
  );
}
