export function useMatchUpkeep(): void {}
