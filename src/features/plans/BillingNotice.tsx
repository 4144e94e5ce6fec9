import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';

import type { BillingOutcome, BillingResult } from './useBillingRequest';

type NoticeContent = ComponentProps<typeof Notice>;

const ACTIVE_NOTICE: NoticeContent = {
  tone: 'positive',
  icon: 'checkmark-circle-outline',
  message: 'Milepenny Plus is active on this phone.',
};

const NOT_SAVED_NOTICE: NoticeContent = {
  tone: 'negative',
  title: 'Your plan isn’t saved on this phone',
  message: 'The phone may be out of storage. Free some space, then tap Restore. You won’t be charged again.',
};

const NOTICES: Record<BillingResult['type'], Record<BillingOutcome, NoticeContent>> = {
  purchase: {
    active: ACTIVE_NOTICE,
    notSaved: NOT_SAVED_NOTICE,
    noPlan: { title: 'Your plan isn’t active yet', message: 'Tap Restore in a few minutes to check again.' },
    cancelled: { tone: 'neutral', message: 'Purchase canceled. You haven’t been charged.' },
    failed: {
      tone: 'negative',
      title: 'The purchase didn’t go through',
      message: 'Check your connection and try again. If you were charged, tap Restore.',
    },
    unavailable: {
      tone: 'accent',
      title: 'Purchases aren’t available',
      message:
        'This version of Milepenny can’t sell Plus. You haven’t been charged, and the free plan still works.',
    },
  },
  restore: {
    active: ACTIVE_NOTICE,
    notSaved: NOT_SAVED_NOTICE,
    noPlan: { title: 'No subscription found', message: 'There is no active Plus plan to restore.' },
    cancelled: { tone: 'neutral', message: 'Restore canceled. Your plan is unchanged.' },
    failed: {
      tone: 'negative',
      title: 'Couldn’t check your subscription',
      message: 'Check your connection and try again. Your plan is unchanged.',
    },
    unavailable: {
      tone: 'accent',
      title: 'Restore isn’t available',
      message: 'This version of Milepenny has no cloud sign-in to restore a plan from.',
    },
  },
};

export function BillingNotice({ type, outcome }: BillingResult): ReactElement {
  const navigation = useAppNavigation();
  const { cloud } = useServices();
  if (type === 'restore' && outcome === 'unavailable' && cloud) {
    return (
      <Notice
        tone="accent"
        title="Sign in to restore"
        message="Plus belongs to your cloud sign-in. Sign in with the email you used for it."
        actions={[{ label: 'Open cloud sync', onPress: () => navigation.navigate('Sync') }]}
      />
    );
  }
  return <Notice {...NOTICES[type][outcome]} />;
}
