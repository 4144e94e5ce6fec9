import type { ScreenTable } from '@/navigation/screenTable';

export type VoiceRoutes = {
  Voice: { text?: string } | undefined;
  KeywordRules: undefined;
};

export const voiceScreens = {} as ScreenTable<VoiceRoutes>;
