import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { TabScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Caption } from '@/components/Text';
import { joinDetails } from '@/domain/format';
import { FILING_STATUS_LABELS, VEHICLE_METHOD_LABELS } from '@/domain/ledger/profile';
import { BackupSettingsRow } from '@/features/backup/BackupSettingsRow';
import { SuggestionsSettingsRow } from '@/features/cloud/SuggestionsSettingsRow';
import { SyncSettingsRow } from '@/features/cloud/SyncSettingsRow';
import { SubscriptionCard } from '@/features/plans/SubscriptionCard';
import { RemindersSettingsRow } from '@/features/reminders/RemindersSettingsRow';
import { useAppNavigation } from '@/navigation/hooks';
import { useProfile, useSelectedYear } from '@/store/hooks';

import { AppearanceRow } from './AppearanceRow';

export function SettingsScreen(): ReactElement {
  const { navigate } = useAppNavigation();
  const year = useSelectedYear();
  const profile = useProfile(year);
  return (
    <TabScreen title="Settings" hasYearSelector>
      <SubscriptionCard />
      <Section title={`Your ${year} taxes`}>
        <ListCard>
          <ListRow
            icon="person-outline"
            title="Tax profile"
            subtitle={joinDetails(
              FILING_STATUS_LABELS[profile.filingStatus],
              profile.isCaliforniaResident && 'California',
            )}
            hasChevron
            onPress={() => navigate('TaxProfile')}
          />
          <ListRow
            icon="options-outline"
            title="Other income and deductions"
            subtitle="Wages, children, health insurance, tips"
            hasChevron
            onPress={() => navigate('OtherIncome')}
          />
          <ListRow
            icon="car-outline"
            title="Vehicle method"
            subtitle={VEHICLE_METHOD_LABELS[profile.vehicleMethod]}
            hasChevron
            onPress={() => navigate('VehicleMethod')}
          />
          <RemindersSettingsRow />
        </ListCard>
      </Section>
      <Section title="Logging">
        <ListCard>
          <ListRow
            icon="mic-outline"
            tone="violet"
            title="Voice and shortcuts"
            subtitle="What to say, and the widget"
            hasChevron
            onPress={() => navigate('VoiceHelp')}
          />
          <ListRow
            icon="calendar-outline"
            tone="violet"
            title="Recurring entries"
            hasChevron
            onPress={() => navigate('Templates')}
          />
          <ListRow
            icon="pricetag-outline"
            tone="violet"
            title="Categories"
            hasChevron
            onPress={() => navigate('Categories')}
          />
          <ListRow
            icon="funnel-outline"
            tone="violet"
            title="Category rules"
            hasChevron
            onPress={() => navigate('KeywordRules')}
          />
          <SuggestionsSettingsRow />
        </ListCard>
      </Section>
      <Section title="Your data">
        <ListCard>
          <SyncSettingsRow />
          <BackupSettingsRow />
          <ListRow
            icon="lock-closed-outline"
            tone="positive"
            title="Privacy"
            subtitle="What leaves this phone, and when"
            hasChevron
            onPress={() => navigate('Privacy')}
          />
        </ListCard>
      </Section>
      <Section title="About">
        <ListCard>
          <AppearanceRow />
          <ListRow
            icon="library-outline"
            tone="neutral"
            title="Rates and sources"
            hasChevron
            onPress={() => navigate('Rates')}
          />
          <ListRow
            icon="shield-outline"
            tone="neutral"
            title="Disclaimer"
            hasChevron
            onPress={() => navigate('Disclaimer')}
          />
        </ListCard>
      </Section>
      <Caption align="center">Milepenny {Constants.expoConfig?.version}</Caption>
    </TabScreen>
  );
}
