export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_TRANSCRIPT_LENGTH = 1000;
export const MAX_TRIP_MILES = 2000;
