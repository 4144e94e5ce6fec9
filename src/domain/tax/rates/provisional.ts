import type { Cited } from './types';

export function markProvisional<Value>(cited: Cited<Value>, provisionalReason: string): Cited<Value> {
  return { value: cited.value, source: { ...cited.source, provisionalReason } };
}
