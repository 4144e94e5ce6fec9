import type { ComponentType } from 'react';

/** A feature's screens by route name. A modal screen slides up and has no swipe back. */
export type ScreenTable<Routes> = Record<keyof Routes, { component: ComponentType; isModal?: boolean }>;
