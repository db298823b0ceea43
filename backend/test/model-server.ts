import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

type Respond = (response: ServerResponse) => void;

/** A stand-in for an OpenAI-compatible model server, on a free loopback port. */
export async function startModelServer() {
  const requests: { path?: string; authorization?: string; body: any }[] = [];
  let respond: Respond = (response) => response.writeHead(500).end();
  const server = createServer(async (request, response) => {
    requests.push({ path: request.url, authorization: request.headers.authorization, body: await json(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    requests,
    respondWith(next: Respond) {
      respond = next;
    },
    /** From now on the model says `reply`: a string as it is, anything else as JSON. */
    say(reply: unknown) {
      const content = typeof reply === 'string' ? reply : JSON.stringify(reply);
      respond = (response) =>
        response
          .writeHead(200, { 'content-type': 'application/json' })
          .end(JSON.stringify({ choices: [{ index: 0, message: { role: 'assistant', content } }] }));
    },
    async stop() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
