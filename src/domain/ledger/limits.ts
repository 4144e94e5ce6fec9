export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TRANSCRIPT_LENGTH = 1000;
export const MAX_TRIP_MILES = 2000;

/** The same amount within this many days of an entry is a possible duplicate. */
export const DUPLICATE_WINDOW_DAYS = 2;
