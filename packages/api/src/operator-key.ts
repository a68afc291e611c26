import { createHmac, timingSafeEqual } from "node:crypto";

/** Derived from the secret, so that the secret itself never travels. */
export function operatorKey(secret: string): string {
  return createHmac("sha256", secret).update("operator").digest("hex");
}

export function isOperatorKey(secret: string, token: string): boolean {
  const [given, key] = [Buffer.from(token), Buffer.from(operatorKey(secret))];
  return given.length === key.length && timingSafeEqual(given, key);
}
