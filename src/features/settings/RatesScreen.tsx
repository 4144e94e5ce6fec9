import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusLabel } from '@/components/Badge';
import { ListCard, RowFrame } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { OptionSheet } from '@/components/OptionSheet';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useOpenUrl } from '@/components/SourceSheet';
import { Caption, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { FILING_STATUS_LABELS } from '@/domain/ledger/profile';
import { listRateCatalog, type CatalogItem } from '@/domain/tax/rateCatalog';
import { getNearestTaxYear, TAX_YEARS } from '@/domain/tax/rates';
import { FILING_STATUS_OPTIONS } from '@/features/profile/profileFields';
import { useProfile, useSelectedYear } from '@/store/hooks';
import { SPACING } from '@/theme/metrics';

const YEAR_OPTIONS = TAX_YEARS.map((year) => ({ value: year, label: String(year) }));

function RateRow({ item: { source, text } }: { item: CatalogItem }): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <Touchable role="link" onPress={() => openUrl(source.url)}>
      <RowFrame style={styles.row}>
        <View style={styles.body}>
          <Text variant="bodyStrong">{source.title}</Text>
          <Text>{text}</Text>
          {source.provisionalReason && (
            <>
              <StatusLabel tone="accent" icon="time-outline" label="Provisional" />
              <Caption>{source.provisionalReason}</Caption>
            </>
          )}
          <Caption color="primary">{source.citation}</Caption>
        </View>
        <Icon name="open-outline" size={18} />
      </RowFrame>
    </Touchable>
  );
}

export function RatesScreen(): ReactElement {
  const [year, setYear] = useState(getNearestTaxYear(useSelectedYear()));
  const [filingStatus, setFilingStatus] = useState(useProfile(year).filingStatus);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Screen title="Rates and sources" hasDisclaimer>
      <SegmentedControl options={YEAR_OPTIONS} value={year} onChange={setYear} />
      <ChipGroup>
        <Chip
          label={FILING_STATUS_LABELS[filingStatus]}
          trailingIcon="chevron-down"
          onPress={() => setIsSheetOpen(true)}
        />
      </ChipGroup>
      {listRateCatalog(year, filingStatus).map(({ title, items }) => (
        <Section key={title} title={title} isProminent>
          <ListCard>
            {items.map((item) => (
              <RateRow key={item.source.title} item={item} />
            ))}
          </ListCard>
        </Section>
      ))}
      {isSheetOpen && (
        <OptionSheet
          title="Filing status"
          options={FILING_STATUS_OPTIONS}
          selectedValue={filingStatus}
          onSelect={setFilingStatus}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  body: { flex: 1, gap: 2 },
});
