import { once } from 'node:events';
import net from 'node:net';

const CONNECT_TIMEOUT_MS = 3_000;

export async function isListening(
  host: string,
  port: number,
): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    const signal = AbortSignal.timeout(CONNECT_TIMEOUT_MS);
    await once(socket, 'connect', { signal });
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Holds every port until all are assigned, so that they are distinct. */
export async function findFreePorts(count: number): Promise<number[]> {
  const servers = Array.from({ length: count }, () =>
    net.createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map(
    (server) => (server.address() as net.AddressInfo).port,
  );
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
