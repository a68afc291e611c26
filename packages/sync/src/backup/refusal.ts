import { Failure } from "@companion/core/failure";

const CAUSES = {
  empty: "That file is empty.",
  foreign:
    "That file is not a backup from this app, or is no longer UTF-8 text.",
  "too-large": "That file is over the 1 GB limit for a backup.",
  newer: "That backup is from a newer version. Update the app to import it.",
  "cut-short": "That backup is cut short. Copy or export it again.",
  damaged: "That backup is damaged at line {line}. Copy or export it again.",
  "from-demo": "That backup holds demo data, so it imports only in the demo.",
  "into-demo": "That backup holds real data. Leave the demo to import it.",
} as const;

export type RefusalCause = keyof typeof CAUSES;

export function refusal(cause: RefusalCause, line = 1): Failure {
  return new Failure("invalid", {
    code: cause,
    message: `${CAUSES[cause].replace("{line}", String(line))} Nothing was changed.`,
  });
}
