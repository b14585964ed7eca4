import { randomBytes } from 'node:crypto';

/** Random bytes that begin as a zip file does. */
export const zipOfSize = size =>
  Buffer.concat([Buffer.from('PK\x03\x04'), randomBytes(size - 4)]);

export async function uploadDiagnostics({ url }, token, bytes, part = 'file') {
  const body = new FormData();
  body.append(part, new Blob([bytes]), 'diagnostics.zip');
  const reply = await fetch(`${url}/diagnostics`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}` },
    body,
  });
  return { status: reply.status, body: await reply.json() };
}
