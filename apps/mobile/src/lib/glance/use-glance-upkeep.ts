export function useGlanceUpkeep(): void {}
