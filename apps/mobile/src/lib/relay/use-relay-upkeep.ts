export function useRelayUpkeep(): void {}
