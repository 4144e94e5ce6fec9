export function useEntitlementRefresh(): void {}
