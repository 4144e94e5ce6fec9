import { createProfile } from '@/domain/ledger/profile';

import { createDriverSample } from './driver';
import { createExtremeSample } from './extreme';
import { createLargeSample } from './large';
import { createPhotographerSample } from './photographer';
import type { Sample } from './sample';

export const SCENARIOS = {
  firstLaunch: (): Sample => ({ records: {} }),
  empty: (): Sample => ({ records: { profile: [createProfile(2026, { isCaliforniaResident: true })] } }),
  photographer: createPhotographerSample,
  driver: createDriverSample,
  large: (): Sample => createLargeSample(),
  extreme: createExtremeSample,
};

export type ScenarioName = keyof typeof SCENARIOS;

export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];
