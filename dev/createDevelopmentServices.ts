import { toIsoDate } from '@/domain/dates';
import { createLocalDeviceServices } from '@/services/device/createDeviceServices';
import type { Services } from '@/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { createStandInServices, type StandInServices } from './createStandInServices';
import type { DevelopmentSettings } from './developmentSettings';
import { connectToEmulators } from './emulatorCloud';
import { chooseBrowserFile, downloadBrowserFile } from './preview/browserFiles';
import { SCENARIOS } from './sampleBooks/scenarios';

function preparePreview(standIns: StandInServices, settings: DevelopmentSettings): Services {
  standIns.documentPicker.chooseDocument = chooseBrowserFile;
  standIns.fileSharing.onShare = (file) => {
    // A page cannot produce a PDF file, so the preview downloads the packet's markup.
    const bytes = new TextEncoder().encode(standIns.printer.printedPages.at(-1));
    downloadBrowserFile(
      file.mimeType === 'application/pdf'
        ? { name: `${file.name}.html`, mimeType: 'text/html', bytes }
        : file,
    );
  };
  // Browser tests and screenshots change the stand-ins through this while the app runs.
  Object.assign(globalThis, { milepenny: { standIns, results: settings.results } });
  return { ...standIns, storage: settings.scenario ? standIns.storage : AsyncStorage };
}

function preparePhone(standIns: StandInServices, settings: DevelopmentSettings): Services {
  const { billing, cloud, storage, mediaStore } = standIns;
  return {
    ...createLocalDeviceServices(),
    billing,
    cloud,
    ...(settings.scenario && { storage, mediaStore }),
  };
}

/** A phone gets its device adapters and the preview gets stand-ins. Billing is always a stand-in. */
export function createDevelopmentServices(settings: DevelopmentSettings): Services {
  const { scenario, today, results, initialUrl } = settings;
  const sample = SCENARIOS[scenario ?? 'firstLaunch']();
  const standIns = createStandInServices({
    sample,
    today: today ?? toIsoDate(Date.now()),
    results,
    initialUrl,
  });
  const services = {
    ...(Platform.OS === 'web' ? preparePreview(standIns, settings) : preparePhone(standIns, settings)),
    clock: today ? standIns.clock : { getTime: Date.now },
    createId: randomUUID,
  };
  // A scenario keeps the in-memory cloud, so sample records never reach the emulators.
  return scenario ? services : { ...services, cloud: null, ...connectToEmulators(standIns.billing) };
}
