import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FeatureList, type Feature } from '@/components/FeatureList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Footnote } from '@/components/Section';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { useAccountState } from '@/sync/hooks';

import { AccountDetails } from './AccountDetails';
import { SESSION_ENDED_DESCRIPTION } from './describeSyncStatus';
import { DeviceOnlyState } from './DeviceOnlyState';
import { Introduction } from './Introduction';

const FEATURES: Feature[] = [
  {
    icon: 'shield-checkmark-outline',
    tone: 'positive',
    title: 'Safe if your phone is lost',
    subtitle: 'Sign in on a new one and your books come back',
  },
  {
    icon: 'swap-horizontal-outline',
    title: 'The same on every phone',
    subtitle: 'Works offline and catches up later',
  },
  { icon: 'key-outline', tone: 'violet', title: 'No password', subtitle: 'We email you a 6-digit code' },
];

function SyncOffer(): ReactElement {
  const wasSessionEnded = useAccountState((state) => state.wasSessionEnded);
  return (
    <>
      {wasSessionEnded && <Notice {...SESSION_ENDED_DESCRIPTION} />}
      <Introduction
        icon="cloud-outline"
        title="Keep a copy in the cloud"
        message="Your books are on this phone only. Sync is free and optional, and nothing is sent until you sign in."
      />
      <Card>
        <FeatureList features={FEATURES} />
      </Card>
      <Footnote>Receipt photos stay on the phone that took them. A backup file includes them.</Footnote>
    </>
  );
}

export function SyncScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { cloud } = useServices();
  const account = useAccountState((state) => state.account);
  if (!cloud || account) {
    return (
      <Screen title="Cloud sync">
        {account ? <AccountDetails account={account} /> : <DeviceOnlyState />}
      </Screen>
    );
  }
  return (
    <Screen
      title="Cloud sync"
      footer={<Button label="Sign in with email" onPress={() => navigation.navigate('SignIn')} />}
    >
      <SyncOffer />
    </Screen>
  );
}
