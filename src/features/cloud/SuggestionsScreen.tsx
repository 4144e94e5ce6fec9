import type { ReactElement } from 'react';

import { Card, ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FeatureList, type Feature } from '@/components/FeatureList';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { useWriteAction } from '@/components/useWriteAction';
import { useAppNavigation } from '@/navigation/hooks';
import { useServices } from '@/services/services';
import { useAppStore, useIsPaid, usePreference } from '@/store/hooks';
import { useIsSignedIn } from '@/sync/hooks';

import { Introduction } from './Introduction';

const FEATURES: Feature[] = [
  {
    icon: 'paper-plane-outline',
    title: 'Only two things are sent',
    subtitle: 'The payee and the amount of an expense draft that you open',
  },
  {
    icon: 'lock-closed-outline',
    tone: 'positive',
    title: 'Never a photo or a note',
    subtitle: 'The model doesn’t get your name or your books',
  },
  {
    icon: 'hand-left-outline',
    tone: 'accent',
    title: 'You decide',
    subtitle: 'A draft changes only when you tap the suggestion',
  },
];

function SuggestionsSetting(): ReactElement {
  const navigation = useAppNavigation();
  const store = useAppStore();
  const runWrite = useWriteAction();
  const isEnabled = usePreference('areSuggestionsEnabled');
  const isSignedIn = useIsSignedIn();
  const isPaid = useIsPaid();

  function changeSetting(areSuggestionsEnabled: boolean): void {
    if (isPaid) runWrite(() => store.updatePreferences({ areSuggestionsEnabled }));
    else navigation.navigate('Paywall', { reason: 'suggestions' });
  }

  return (
    <>
      <Introduction
        icon="sparkles-outline"
        tone="violet"
        title="A second opinion on categories"
        message="An AI model suggests a category for an expense draft, and says why."
      />
      <ListCard>
        <SwitchRow title="Suggest categories" isOn={isEnabled && isPaid} onChange={changeSetting} />
      </ListCard>
      {!isSignedIn && (
        <Notice
          tone="accent"
          message="Suggestions work only while you’re signed in. Signing in also turns on cloud sync."
          actions={[{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }]}
        />
      )}
      <Section
        title="How it works"
        footnote="AI can be wrong. Your own category rules keep working either way."
      >
        <Card>
          <FeatureList features={FEATURES} />
        </Card>
      </Section>
    </>
  );
}

export function SuggestionsScreen(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Suggestions" hasDisclaimer>
      {useServices().cloud ? (
        <SuggestionsSetting />
      ) : (
        <EmptyState
          icon="sparkles-outline"
          tone="violet"
          title="Not in this version"
          message="This version of Milepenny keeps your books on this phone only. It still picks categories by your rules."
          action={{ label: 'Open category rules', onPress: () => navigation.navigate('KeywordRules') }}
        />
      )}
    </Screen>
  );
}
