export function useStreakUpkeep(): void {}
