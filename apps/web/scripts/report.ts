// Prints a running relay's vote totals and feedback. Usage: report [ADDRESS]
import { describeError } from "@companion/api/http/refusal";
import { operatorKey } from "@companion/api/operator-key";
import { reportOutput, type Report } from "@companion/api/schemas/feedback";
import { readSettings } from "@companion/env/settings";

const address =
  process.argv[2] ?? `http://localhost:${process.env.RELAY_PORT || 3000}`;

async function fetchReport(): Promise<Report> {
  const key = operatorKey(readSettings(process.env).secret);
  const response = await fetch(`${address.replace(/\/+$/, "")}/report`, {
    headers: { authorization: `Bearer ${key}` },
  });
  const body = await response.json();
  if (!response.ok) throw new Error(body.message);
  return reportOutput.parse(body);
}

function print({ votes, feedback }: Report): void {
  console.log("Votes");
  for (const { title, votes: total } of votes)
    console.log(`${String(total).padStart(7)}  ${title}`);
  console.log(`\nFeedback (${feedback.length})`);
  for (const { text, appVersion, sentAt, isDemo } of feedback) {
    const facts = [
      new Date(sentAt).toISOString(),
      appVersion,
      isDemo && "demo",
    ];
    console.log(`\n${facts.filter(Boolean).join(" · ")}`);
    console.log(text.replace(/^/gm, "  "));
  }
}

await fetchReport().then(print, (error) => {
  console.error(`No report from ${address}: ${describeError(error)}`);
  process.exitCode = 1;
});
