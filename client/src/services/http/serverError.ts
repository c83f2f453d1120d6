import * as z from "zod/mini";

/** A request that did not succeed. Without a `status`, no answer came from our server. */
export class ServerError extends Error {
  constructor(
    readonly status: number | null,
    readonly code: string,
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

const envelopeSchema = z.discriminatedUnion("success", [
  z.object({ success: z.literal(true), data: z.optional(z.unknown()) }),
  z.object({
    success: z.literal(false),
    error: z.object({ code: z.string(), message: z.string() }),
  }),
]);

export interface Reply {
  status: number;
  body: unknown;
  retryAfter?: unknown;
}

/** The data of a good reply. A Wi-Fi login page that answers 200 is not one. */
export function readReply<Data>(
  { status, body, retryAfter }: Reply,
  schema: z.ZodMiniType<Data>,
): Data {
  const envelope = envelopeSchema.safeParse(body).data;
  if (status >= 400) {
    const { code, message } =
      envelope?.success === false ? envelope.error : { code: "http", message: `HTTP ${status}` };
    throw new ServerError(status, code, message, (Number(retryAfter) || 0) * 1000);
  }
  const data = envelope?.success && schema.safeParse(envelope.data);
  if (!data || !data.success) throw new ServerError(null, "bad_reply", "The reply was not ours.");
  return data.data;
}
