import { TRPCError } from "@trpc/server";

/** Room for the longest feedback, with every character escaped. */
const MAX_BODY_BYTES = 16 * 1024;

/** Refuses at the limit, and discards the rest so that the connection stays usable. */
function readBody({ body }: Request): Promise<Buffer<ArrayBuffer>> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  return new Promise((resolve, reject) => {
    const refuse = (code: TRPCError["code"], message: string): void =>
      reject(new TRPCError({ code, message }));
    const sink = new WritableStream<Uint8Array>({
      write(chunk) {
        size += chunk.length;
        if (size <= MAX_BODY_BYTES) chunks.push(chunk);
        else
          refuse(
            "PAYLOAD_TOO_LARGE",
            `The body is over ${MAX_BODY_BYTES} bytes.`,
          );
      },
    });
    Promise.resolve(body?.pipeTo(sink)).then(
      () => resolve(Buffer.concat(chunks)),
      () => refuse("BAD_REQUEST", "The body was cut short."),
    );
  });
}

/**
 * The request with its body read, up to the limit: the router's adapter would
 * read any amount. No body is taken as an empty JSON object.
 */
export async function withBoundedBody(request: Request): Promise<Request> {
  const { url, method, headers } = request;
  if (method !== "POST" && method !== "PUT")
    return new Request(url, { method: method === "HEAD" ? "GET" : method });

  const bytes = await readBody(request);
  const [body, type] =
    bytes.length > 0
      ? [bytes, headers.get("content-type") ?? ""]
      : ["{}", "application/json"];
  return new Request(url, { method, body, headers: { "content-type": type } });
}
