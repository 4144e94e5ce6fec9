import { createContext, useContext } from 'react';

import type { Billing } from './billing';
import type { Clock } from './clock';
import type { CloudBackend } from './cloudBackend';
import type { Connectivity } from './connectivity';
import type { DatePicker } from './datePicker';
import type { DocumentPicker } from './documentPicker';
import type { FileSharing } from './fileSharing';
import type { ImagePicker } from './imagePicker';
import type { KeyValueStorage } from './keyValueStorage';
import type { Links } from './links';
import type { MediaStore } from './mediaStore';
import type { Printer } from './printer';
import type { Reminders } from './reminders';
import type { SpeechRecognizer } from './speechRecognizer';
import type { System } from './system';
import type { TextRecognizer } from './textRecognizer';

/** Everything outside the app. An entry point builds this object and passes it to `App`. */
export interface Services {
  clock: Clock;
  createId: () => string;
  storage: KeyValueStorage;
  datePicker: DatePicker;
  links: Links;
  system: System;
  speechRecognizer: SpeechRecognizer;
  imagePicker: ImagePicker;
  textRecognizer: TextRecognizer;
  mediaStore: MediaStore;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  printer: Printer;
  reminders: Reminders;
  billing: Billing;
  connectivity: Connectivity;
  /** Null in a build without cloud settings, which keeps the books on the phone only. */
  cloud: CloudBackend | null;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
