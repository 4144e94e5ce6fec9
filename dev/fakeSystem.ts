import type { System } from '@/services/system';

export interface FakeSystem extends System {
  openSettingsCount: number;
  removeTemporaryFilesCount: number;
}

export function createFakeSystem(): FakeSystem {
  const system: FakeSystem = {
    openSettingsCount: 0,
    removeTemporaryFilesCount: 0,
    async openSettings() {
      system.openSettingsCount += 1;
    },
    async removeTemporaryFiles() {
      system.removeTemporaryFilesCount += 1;
    },
  };
  return system;
}
