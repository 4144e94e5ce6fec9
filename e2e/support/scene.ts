import type { User } from './user';

/** One walk through the app that takes screenshots. Each file in `e2e/scenes` exports `SCENES`. */
export interface Scene {
  /** The preview's URL parameters. */
  query: Record<string, string>;
  run(user: User, capture: (name: string) => Promise<void>): Promise<void>;
}
