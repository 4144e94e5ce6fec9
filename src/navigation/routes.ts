import type { NavigatorScreenParams } from '@react-navigation/native';

import { assetsScreens, type AssetsRoutes } from '@/features/assets/routes';
import { backupScreens, type BackupRoutes } from '@/features/backup/routes';
import { bankImportScreens, type BankImportRoutes } from '@/features/bankImport/routes';
import { categoriesScreens, type CategoriesRoutes } from '@/features/categories/routes';
import { clientsScreens, type ClientsRoutes } from '@/features/clients/routes';
import { cloudScreens, type CloudRoutes } from '@/features/cloud/routes';
import { draftsScreens, type DraftsRoutes } from '@/features/drafts/routes';
import { entriesScreens, type EntriesRoutes } from '@/features/entries/routes';
import { exportScreens, type ExportRoutes } from '@/features/export/routes';
import { homeOfficeScreens, type HomeOfficeRoutes } from '@/features/homeOffice/routes';
import { k1Screens, type K1Routes } from '@/features/k1/routes';
import { ledgerScreens, type LedgerRoutes } from '@/features/ledger/routes';
import { plansScreens, type PlansRoutes } from '@/features/plans/routes';
import { profileScreens, type ProfileRoutes } from '@/features/profile/routes';
import { quarterliesScreens, type QuarterliesRoutes } from '@/features/quarterlies/routes';
import { receiptsScreens, type ReceiptsRoutes } from '@/features/receipts/routes';
import { remindersScreens, type RemindersRoutes } from '@/features/reminders/routes';
import { settingsScreens, type SettingsRoutes } from '@/features/settings/routes';
import { shortcutsScreens, type ShortcutsRoutes } from '@/features/shortcuts/routes';
import { templatesScreens, type TemplatesRoutes } from '@/features/templates/routes';
import { voiceScreens, type VoiceRoutes } from '@/features/voice/routes';
import { yearEndScreens, type YearEndRoutes } from '@/features/yearEnd/routes';

import type { ScreenTable } from './screenTable';

export type TabRoutes = { Dashboard: undefined; Ledger: undefined; Taxes: undefined; Settings: undefined };

type FeatureRoutes = AssetsRoutes &
  BackupRoutes &
  BankImportRoutes &
  CategoriesRoutes &
  ClientsRoutes &
  CloudRoutes &
  DraftsRoutes &
  EntriesRoutes &
  ExportRoutes &
  HomeOfficeRoutes &
  K1Routes &
  LedgerRoutes &
  PlansRoutes &
  ProfileRoutes &
  QuarterliesRoutes &
  ReceiptsRoutes &
  RemindersRoutes &
  SettingsRoutes &
  ShortcutsRoutes &
  TemplatesRoutes &
  VoiceRoutes &
  YearEndRoutes;

/** `Home` is the tabs, or onboarding until the books have a profile. */
export type AppRoutes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & FeatureRoutes;

export const FEATURE_SCREENS: ScreenTable<FeatureRoutes> = {
  ...assetsScreens,
  ...backupScreens,
  ...bankImportScreens,
  ...categoriesScreens,
  ...clientsScreens,
  ...cloudScreens,
  ...draftsScreens,
  ...entriesScreens,
  ...exportScreens,
  ...homeOfficeScreens,
  ...k1Screens,
  ...ledgerScreens,
  ...plansScreens,
  ...profileScreens,
  ...quarterliesScreens,
  ...receiptsScreens,
  ...remindersScreens,
  ...settingsScreens,
  ...shortcutsScreens,
  ...templatesScreens,
  ...voiceScreens,
  ...yearEndScreens,
};
