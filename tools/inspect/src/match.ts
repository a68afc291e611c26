export function inspectMatch(_text: string): unknown {
  throw new Error("Not written yet.");
}
