import type { ReactElement } from 'react';

import { ListCard } from '@/components/Card';
import type { Feature } from '@/components/FeatureList';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';

const ON_PHONE: Feature[] = [
  {
    icon: 'mic-outline',
    title: 'Your voice',
    subtitle: 'Turned into text on this phone. The audio is never stored or sent.',
  },
  {
    icon: 'scan-outline',
    title: 'Receipts and bank files',
    subtitle: 'Read on this phone. Cloud sync never uploads the photos or the files.',
  },
  {
    icon: 'notifications-outline',
    title: 'Reminders',
    subtitle: 'Scheduled on this phone, with no amounts on your lock screen.',
  },
];

const LEAVING_PHONE: Feature[] = [
  {
    icon: 'mail-outline',
    title: 'When you sign in',
    subtitle:
      'Your email address goes to our server to send you a code. It keeps only scrambled forms of that address and of your network address, to limit abuse.',
  },
  {
    icon: 'cloud-outline',
    title: 'While you’re signed in',
    subtitle:
      'Your entries, drafts (with the words you said), templates, assets, payments and tax profile are stored in Google Firebase, where no other user can read them.',
  },
  {
    icon: 'sparkles-outline',
    title: 'If you turn on suggestions',
    subtitle:
      'A draft’s description and amount go through our server to an AI model. Nothing else does, and never a photo.',
  },
  {
    icon: 'chatbubble-outline',
    title: 'If you use Siri',
    subtitle: 'What you tell Siri is handled by Apple, under your Siri settings.',
  },
  {
    icon: 'share-outline',
    title: 'When you export or back up',
    subtitle: 'The file goes only where you send it. It isn’t encrypted.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'In your phone’s own backup',
    subtitle:
      'If iCloud or Google backup is on, it includes your books, so a lost phone doesn’t lose the year.',
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen title="Privacy">
      <Notice
        tone="positive"
        icon="lock-closed-outline"
        title="No account, no tracking, no ads"
        message="Until you sign in, Milepenny makes no network request at all."
      />
      <Section
        title="Stays on this phone"
        footnote="On Android, receipts are read by Google’s ML Kit, on the phone. Milepenny is built without its usage reporting service, though that hasn’t been confirmed on a phone."
      >
        <ListCard>
          {ON_PHONE.map((feature) => (
            <ListRow key={feature.title} {...feature} tone="positive" />
          ))}
        </ListCard>
      </Section>
      <Section
        title="What leaves, and when"
        footnote="“Delete my cloud data” in Cloud sync removes your books and your sign-in from the server."
      >
        <ListCard>
          {LEAVING_PHONE.map((feature) => (
            <ListRow key={feature.title} {...feature} />
          ))}
        </ListCard>
      </Section>
    </Screen>
  );
}
