import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves a folder on loopback. Port 0 takes any free one. */
export async function serve(folder: string, port: number) {
  const server = createServer(sirv(folder, { single: true, dev: true, etag: true }));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  const address = server.address() as { port: number };
  return {
    url: `http://localhost:${address.port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
