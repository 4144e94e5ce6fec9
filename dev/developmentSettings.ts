import type { ScenarioName } from './sampleBooks/scenarios';
import type { StandInResults } from './standInResults';

export interface DevelopmentSettings {
  /** Null opens the developer's own stored books. A scenario lives in memory and never touches them. */
  scenario: ScenarioName | null;
  /** Null uses the real clock. */
  today: string | null;
  results: StandInResults;
  /** Preview only: a `milepenny://` link to launch with. */
  initialUrl: string | null;
  isMenuVisible: boolean;
}
