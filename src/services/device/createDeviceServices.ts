import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { createDeviceBilling } from './billing';
import { createDeviceCloudBackend } from './cloudBackend';
import { createDeviceConnectivity } from './connectivity';
import { createDeviceDatePicker } from './datePicker';
import { createDeviceDocumentPicker } from './documentPicker';
import { createDeviceFileSharing } from './fileSharing';
import { createDeviceImagePicker } from './imagePicker';
import { createDeviceLinks } from './links';
import { createDeviceMediaStore } from './mediaStore';
import { createDevicePrinter } from './printer';
import { createDeviceReminders } from './reminders';
import { createDeviceSpeechRecognizer } from './speechRecognizer';
import { createDeviceSystem } from './system';
import { createDeviceTextRecognizer } from './textRecognizer';

/** Everything that needs no server. */
export function createLocalDeviceServices(): Omit<Services, 'cloud' | 'billing'> {
  return {
    clock: { getTime: Date.now },
    createId: randomUUID,
    storage: AsyncStorage,
    datePicker: createDeviceDatePicker(),
    links: createDeviceLinks(),
    system: createDeviceSystem(),
    speechRecognizer: createDeviceSpeechRecognizer(),
    imagePicker: createDeviceImagePicker(),
    textRecognizer: createDeviceTextRecognizer(),
    mediaStore: createDeviceMediaStore(),
    documentPicker: createDeviceDocumentPicker(),
    fileSharing: createDeviceFileSharing(),
    printer: createDevicePrinter(),
    reminders: createDeviceReminders(),
    connectivity: createDeviceConnectivity(),
  };
}

export function createDeviceServices(): Services {
  const cloud = createDeviceCloudBackend();
  return { ...createLocalDeviceServices(), cloud, billing: createDeviceBilling(cloud) };
}
