export function useAlertUpkeep(): void {}
