import { once } from 'node:events';
import express from 'express';

/** A JSON service on loopback that records its calls. `answer` gives `[status, body]`. */
export async function startFakeService(answer) {
  const calls = [];
  const server = express()
    .use(express.json(), ({ path, body, headers }, response) => {
      calls.push({ path, body, headers });
      const [status, reply] = answer({ path, body });
      response.status(status).json(reply);
    })
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => new Promise((resolve) => server.close(resolve).closeAllConnections());
  return { url: `http://127.0.0.1:${server.address()['port']}`, calls, close };
}
