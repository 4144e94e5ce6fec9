export function useTemplateDrafts(): void {}
