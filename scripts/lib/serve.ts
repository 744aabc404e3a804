import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

export type LocalServer = { address: string; close: () => void };

/** Port 0 takes any that is free. */
export async function serve(listener: RequestListener, port = 0): Promise<LocalServer> {
  const server = createServer(listener).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

/** Serves a web export, with every route falling back on its one page. */
export function serveExport(folder: string, port?: number): Promise<LocalServer> {
  // An export keeps its fonts under a path with dots in it, which sirv would otherwise hide.
  return serve(sirv(folder, { single: true, dev: true, dotfiles: true }), port);
}
