import type { ScreenTable } from '@/navigation/screenTable';

import { ExportScreen } from './ExportScreen';
import { MissingPurposesScreen } from './MissingPurposesScreen';
import { PacketNamesScreen } from './PacketNamesScreen';

export type ExportRoutes = {
  Export: undefined;
  PacketNames: undefined;
  MissingPurposes: undefined;
};

export const exportScreens: ScreenTable<ExportRoutes> = {
  Export: { component: ExportScreen },
  PacketNames: { component: PacketNamesScreen, isModal: true },
  MissingPurposes: { component: MissingPurposesScreen },
};
