import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Starts a TCP proxy on loopback in front of the database at `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = [];
  let handleConnection = forwardConnection;

  function trackSocket(socket) {
    sockets.push(socket);
    return socket.setNoDelay().on('error', () => socket.destroy());
  }

  function forwardConnection(clientSocket) {
    const databaseSocket = trackSocket(connect(Number(port || 5432), hostname));
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  }

  /** Closes the current connections and each new one. */
  function closeConnections() {
    handleConnection = (clientSocket) => clientSocket.destroy();
    for (const socket of sockets) socket.destroy();
  }

  /** Acts as a network partition: neither side receives data or learns of a closed socket. */
  function stopForwarding() {
    handleConnection = () => {};
    for (const socket of sockets) socket.unpipe();
  }

  /** Earlier connections stay unusable, as after a failover. */
  function forwardNewConnections() {
    handleConnection = forwardConnection;
  }

  async function close() {
    closeConnections();
    await once(proxy.close(), 'close');
  }

  const proxy = createServer((clientSocket) => handleConnection(trackSocket(clientSocket)));
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  return { url: url.href, closeConnections, stopForwarding, forwardNewConnections, close };
}
