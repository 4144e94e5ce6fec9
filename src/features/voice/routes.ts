import type { ScreenTable } from '@/navigation/screenTable';

import { KeywordRuleFormScreen } from './KeywordRuleFormScreen';
import { KeywordRulesScreen } from './KeywordRulesScreen';
import { VoiceScreen } from './VoiceScreen';

export type VoiceRoutes = {
  /** `text` is a phrase from a link or the system's assistant. It is parsed without recording. */
  Voice: { text?: string } | undefined;
  KeywordRules: undefined;
  KeywordRuleForm: { id?: string } | undefined;
};

export const voiceScreens: ScreenTable<VoiceRoutes> = {
  Voice: { component: VoiceScreen, isModal: true },
  KeywordRules: { component: KeywordRulesScreen },
  KeywordRuleForm: { component: KeywordRuleFormScreen, isModal: true },
};
