import type { Feature } from '@/components/FeatureList';
import type { IconName } from '@/components/Icon';

interface SiriPhrase {
  icon: IconName;
  phrase: string;
  result: string;
}

interface PlatformGuide {
  widgetSteps: readonly string[];
  siriPhrases?: readonly SiriPhrase[];
  otherEntryPoints: readonly Feature[];
}

/** The first phrase of each shortcut in plugins/native/ios/MilepennyShortcuts.swift. */
export const SIRI_PHRASES: readonly SiriPhrase[] = [
  {
    icon: 'chatbubble-outline',
    phrase: 'Log something in Milepenny',
    result: 'Tell Siri, then confirm the draft',
  },
  { icon: 'mic-outline', phrase: 'Start listening in Milepenny', result: 'Tell Milepenny instead of Siri' },
  { icon: 'scan-outline', phrase: 'Scan a receipt in Milepenny', result: 'Opens the scanner' },
  { icon: 'car-outline', phrase: 'Add a trip in Milepenny', result: 'Opens the trip form' },
  { icon: 'receipt-outline', phrase: 'Add an expense in Milepenny', result: 'Opens the expense form' },
  { icon: 'wallet-outline', phrase: 'Add income in Milepenny', result: 'Opens the income form' },
];

export const IOS_GUIDE: PlatformGuide = {
  widgetSteps: [
    'Touch and hold an empty spot on your Home Screen.',
    'Tap Edit, then Add Widget. On older iPhones, tap +.',
    'Search for Milepenny and choose a size.',
  ],
  siriPhrases: SIRI_PHRASES,
  otherEntryPoints: [
    {
      icon: 'lock-closed-outline',
      title: 'Lock Screen',
      subtitle: 'Touch and hold your Lock Screen, tap Customize, then Add Widgets, and choose Milepenny.',
    },
    {
      icon: 'toggle-outline',
      title: 'Control Center',
      subtitle:
        'Open Control Center, tap +, then Add a Control, and choose Log by Voice. Needs iOS 18 or later.',
    },
    {
      icon: 'phone-portrait-outline',
      title: 'Action button',
      subtitle:
        'If your iPhone has one, open Settings, tap Action Button, then Shortcut, and choose Milepenny.',
    },
  ],
};

export const ANDROID_GUIDE: PlatformGuide = {
  widgetSteps: [
    'Touch and hold an empty spot on your home screen.',
    'Tap Widgets and find Milepenny.',
    'Drag Quick log to where you want it.',
  ],
  otherEntryPoints: [
    {
      icon: 'apps-outline',
      title: 'App shortcuts',
      subtitle:
        'Touch and hold the Milepenny icon for Voice, Scan, Trip and Expense. Drag one out to keep it on your home screen.',
    },
    {
      icon: 'toggle-outline',
      title: 'Quick Settings tile',
      subtitle: 'Swipe down twice from the top of the screen, tap the pencil, and add Log by voice.',
    },
  ],
};
