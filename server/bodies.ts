import { HTTPException } from 'hono/http-exception';

const MIB = 1024 * 1024;
const MAX_BODY_BYTES = 2 * MIB;
/** What all the uploads under way may hold between them, which bounds the process's memory. */
const MAX_HELD_BYTES = 32 * MIB;

let heldBytes = 0;

/** Reads a body for `handle`. It is counted as it streams, since a sender need declare no length. */
export async function withBody<Result>(
  stream: ReadableStream<Uint8Array> | null,
  handle: (body: Buffer) => Promise<Result>,
): Promise<Result> {
  const chunks = [];
  let size = 0;
  try {
    for await (const chunk of stream ?? []) {
      size += chunk.length;
      heldBytes += chunk.length;
      if (size > MAX_BODY_BYTES) throw new HTTPException(413, { message: 'over 2 MiB' });
      if (heldBytes > MAX_HELD_BYTES) throw new HTTPException(503, { message: 'too many uploads' });
      chunks.push(chunk);
    }
    if (size === 0) throw new HTTPException(400, { message: 'empty body' });
    return await handle(Buffer.concat(chunks, size));
  } finally {
    heldBytes -= size;
  }
}
