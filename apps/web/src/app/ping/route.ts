/** Says that the process is up. `/health` also asks the database. */
export function GET(): Response {
  return Response.json({ ok: true });
}
