import type { DevelopmentSettings } from '../developmentSettings';
import { SCENARIO_NAMES } from '../sampleBooks/scenarios';
import { createStandInResults, STAND_IN_NAMES } from '../standInResults';

/** Reads a query such as `?scenario=photographer&today=2027-01-11&billing=failed&menu=hidden`. */
export function parseSettings(query: string): DevelopmentSettings {
  const parameters = new URLSearchParams(query);
  const results = STAND_IN_NAMES.filter((name) => parameters.has(name)).map((name) => [
    name,
    parameters.get(name),
  ]);
  return {
    scenario: SCENARIO_NAMES.find((name) => name === parameters.get('scenario')) ?? null,
    today: parameters.get('today'),
    results: createStandInResults(Object.fromEntries(results)),
    initialUrl: parameters.get('link'),
    isMenuVisible: parameters.get('menu') !== 'hidden',
  };
}
