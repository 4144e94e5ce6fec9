import type { ScreenTable } from '@/navigation/screenTable';

import { ExportScreen } from './ExportScreen';
import { MissingPurposesScreen } from './MissingPurposesScreen';
import { PacketNamesScreen } from './PacketNamesScreen';
import { VehicleUseScreen } from './VehicleUseScreen';

export type ExportRoutes = {
  Export: undefined;
  PacketNames: undefined;
  MissingPurposes: undefined;
  VehicleUse: undefined;
};

export const exportScreens: ScreenTable<ExportRoutes> = {
  Export: { component: ExportScreen },
  PacketNames: { component: PacketNamesScreen, isModal: true },
  MissingPurposes: { component: MissingPurposesScreen },
  VehicleUse: { component: VehicleUseScreen, isModal: true },
};
