import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '../emulatorProject';
import type { LocalServer } from './mailServer';

export const MODEL_PORT = 5055;

/** A stand-in for a chat-completions endpoint. `getContent` returns the assistant's message for a request body. */
export async function startModelServer(getContent: (body: unknown) => string): Promise<LocalServer> {
  const server = createServer(async (request, response) => {
    const content = getContent(await json(request).catch(() => null));
    response.writeHead(200, { 'Content-Type': 'application/json', Connection: 'close' });
    response.end(JSON.stringify({ choices: [{ message: { role: 'assistant', content } }] }));
  });
  await once(server.listen(MODEL_PORT, LOOPBACK_HOST), 'listening');
  return { close: () => new Promise((resolve) => server.close(() => resolve())) };
}
