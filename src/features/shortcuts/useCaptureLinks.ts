export function useCaptureLinks(): void {}
