import type { ScreenTable } from '@/navigation/screenTable';

import { VoiceHelpScreen } from './VoiceHelpScreen';

export type ShortcutsRoutes = { VoiceHelp: undefined };

export const shortcutsScreens: ScreenTable<ShortcutsRoutes> = { VoiceHelp: { component: VoiceHelpScreen } };
