import type { Timestamp } from '@/domain/dates';
import type { Clock } from '@/services/clock';

export interface FakeClock extends Clock {
  /** Takes a local date, which means noon, or a local date and time such as "2026-12-31T23:30". */
  setLocalTime(localTime: string): void;
}

/** Each reading is one millisecond later than the last, so that writes keep their order. */
export function createFakeClock(initialLocalTime: string): FakeClock {
  let time: Timestamp = 0;
  function setLocalTime(localTime: string): void {
    time = new Date(localTime.includes('T') ? localTime : `${localTime}T12:00`).getTime();
  }
  setLocalTime(initialLocalTime);
  return { getTime: () => time++, setLocalTime };
}
