import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';

/** Above the idle timeout of common reverse proxies, which would otherwise reuse a closing socket. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

type Listener = { port: number; close: () => Promise<void> };

/** `close` refuses new connections and resolves when the requests in flight have finished. */
export async function startListener(
  app: RequestListener,
  host: string,
  port: number,
): Promise<Listener> {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  await once(server.listen(port, host), 'listening').catch((error: Error) => {
    throw new Error(`Cannot listen on HOST ${host} and PORT ${port}: ${error.message}`);
  });

  function closeIdleConnections(): void {
    server.closeIdleConnections();
    // Node does not count a connection as idle before its first request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  async function close(): Promise<void> {
    // `server.close` leaves open a keep-alive connection that becomes idle after the call.
    const timer = setInterval(closeIdleConnections, IDLE_CONNECTION_CHECK_INTERVAL_MS);
    await once(server.close(), 'close');
    clearInterval(timer);
  }

  return { port: (server.address() as AddressInfo).port, close };
}
