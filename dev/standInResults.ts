import { BILLING_RESULTS } from './fakeBilling';
import { CLOUD_RESULTS } from './fakeCloudBackend';
import { CONNECTIVITY_RESULTS } from './fakeConnectivity';
import { DOCUMENT_PICKER_RESULTS } from './fakeDocumentPicker';
import { FILE_SHARING_RESULTS } from './fakeFileSharing';
import { IMAGE_PICKER_RESULTS } from './fakeImagePicker';
import { MEDIA_STORE_RESULTS } from './fakeMediaStore';
import { PRINTER_RESULTS } from './fakePrinter';
import { REMINDER_RESULTS } from './fakeReminders';
import { SPEECH_RESULTS } from './fakeSpeechRecognizer';
import { STORAGE_RESULTS } from './fakeStorage';
import { TEXT_RECOGNIZER_RESULTS } from './fakeTextRecognizer';

/** The results that each stand-in can be set to give. The first is its default. */
export const RESULT_OPTIONS = {
  storage: STORAGE_RESULTS,
  billing: BILLING_RESULTS,
  speech: SPEECH_RESULTS,
  imagePicker: IMAGE_PICKER_RESULTS,
  textRecognizer: TEXT_RECOGNIZER_RESULTS,
  mediaStore: MEDIA_STORE_RESULTS,
  documentPicker: DOCUMENT_PICKER_RESULTS,
  fileSharing: FILE_SHARING_RESULTS,
  printer: PRINTER_RESULTS,
  reminders: REMINDER_RESULTS,
  connectivity: CONNECTIVITY_RESULTS,
  cloud: CLOUD_RESULTS,
};

export type StandInName = keyof typeof RESULT_OPTIONS;

/** Mutable: a stand-in reads its result on every call. */
export type StandInResults = { [Name in StandInName]: (typeof RESULT_OPTIONS)[Name][number] };

export const STAND_IN_NAMES = Object.keys(RESULT_OPTIONS) as StandInName[];

export function createStandInResults(values: Partial<StandInResults> = {}): StandInResults {
  const defaults = Object.fromEntries(STAND_IN_NAMES.map((name) => [name, RESULT_OPTIONS[name][0]]));
  return { ...defaults, ...values } as StandInResults;
}
