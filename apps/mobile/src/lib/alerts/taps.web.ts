export function listenForTaps(): () => void {
  return () => {};
}
