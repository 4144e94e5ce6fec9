import type { Timestamp } from '@/domain/dates';

export interface Clock {
  getTime(): Timestamp;
}
