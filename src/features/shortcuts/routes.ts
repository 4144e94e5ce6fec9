import type { ScreenTable } from '@/navigation/screenTable';

export type ShortcutsRoutes = { VoiceHelp: undefined };

export const shortcutsScreens = {} as ScreenTable<ShortcutsRoutes>;
