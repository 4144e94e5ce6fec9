import { FREE_ENTITLEMENT } from '@/domain/ledger/plans';
import type { Services } from '@/services/services';

import { createFakeBilling } from './fakeBilling';
import { createFakeClock, type FakeClock } from './fakeClock';
import { createFakeCloudBackend } from './fakeCloudBackend';
import { createFakeConnectivity } from './fakeConnectivity';
import { FAKE_DATE_PICKER } from './fakeDatePicker';
import { createFakeDocumentPicker } from './fakeDocumentPicker';
import { createFakeFileSharing } from './fakeFileSharing';
import { createIdGenerator } from './fakeIds';
import { createFakeImagePicker } from './fakeImagePicker';
import { createFakeLinks } from './fakeLinks';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakePrinter } from './fakePrinter';
import { createFakeReminders } from './fakeReminders';
import { createFakeSpeechRecognizer } from './fakeSpeechRecognizer';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystem } from './fakeSystem';
import { createFakeTextRecognizer } from './fakeTextRecognizer';
import { serializeSample, type Sample } from './sampleBooks/sample';
import { createSampleImages } from './sampleReceipts';
import type { StandInResults } from './standInResults';

/** The app's services, typed with the extra controls that tests use. */
export interface StandInServices extends Services {
  clock: FakeClock;
  storage: ReturnType<typeof createFakeStorage>;
  links: ReturnType<typeof createFakeLinks>;
  system: ReturnType<typeof createFakeSystem>;
  speechRecognizer: ReturnType<typeof createFakeSpeechRecognizer>;
  imagePicker: ReturnType<typeof createFakeImagePicker>;
  textRecognizer: ReturnType<typeof createFakeTextRecognizer>;
  mediaStore: ReturnType<typeof createFakeMediaStore>;
  documentPicker: ReturnType<typeof createFakeDocumentPicker>;
  fileSharing: ReturnType<typeof createFakeFileSharing>;
  printer: ReturnType<typeof createFakePrinter>;
  reminders: ReturnType<typeof createFakeReminders>;
  billing: ReturnType<typeof createFakeBilling>;
  connectivity: ReturnType<typeof createFakeConnectivity>;
  cloud: ReturnType<typeof createFakeCloudBackend> | null;
}

export interface StandInOptions {
  sample: Sample;
  /** A local date, or a local date and time. */
  today: string;
  results: StandInResults;
  /** The link that launched the app. */
  initialUrl?: string | null;
}

/** Every service as an in-memory stand-in. */
export function createStandInServices({
  sample,
  today,
  results,
  initialUrl = null,
}: StandInOptions): StandInServices {
  const clock = createFakeClock(today);
  return {
    clock,
    createId: createIdGenerator('new'),
    storage: createFakeStorage(serializeSample(sample), () => results.storage),
    datePicker: FAKE_DATE_PICKER,
    links: createFakeLinks(initialUrl),
    system: createFakeSystem(),
    speechRecognizer: createFakeSpeechRecognizer(() => results.speech),
    imagePicker: createFakeImagePicker(() => results.imagePicker),
    textRecognizer: createFakeTextRecognizer(() => results.textRecognizer),
    mediaStore: createFakeMediaStore(() => results.mediaStore, createSampleImages(sample)),
    documentPicker: createFakeDocumentPicker(() => results.documentPicker),
    fileSharing: createFakeFileSharing(() => results.fileSharing),
    printer: createFakePrinter(() => results.printer),
    reminders: createFakeReminders(() => results.reminders),
    billing: createFakeBilling(
      () => results.billing,
      clock,
      sample.preferences?.entitlement ?? FREE_ENTITLEMENT,
    ),
    connectivity: createFakeConnectivity(() => results.connectivity),
    cloud: createFakeCloudBackend(() => results.cloud, clock),
  };
}
