import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Passes connections on to a server on loopback, until told to let them go silent without closing. */
export async function startSilentProxy(serverUrl: string) {
  const url = new URL(serverUrl);
  const { hostname, port } = url;
  const sockets = new Set<Socket>();
  let forwards = true;
  const keep = (socket: Socket) => (sockets.add(socket), socket.on('error', () => {}));

  const proxy = createServer({ allowHalfOpen: true, noDelay: true }, (client) => {
    keep(client);
    if (forwards)
      client.pipe(keep(connect({ host: hostname, port: Number(port), noDelay: true }))).pipe(client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.port = String((proxy.address() as AddressInfo).port);

  return {
    url: url.href,
    silence({ newOnesToo = false } = {}) {
      forwards = !newOnesToo;
      for (const socket of sockets) socket.unpipe().pause();
    },
    resume: () => (forwards = true),
    stop() {
      for (const socket of sockets) socket.destroy();
      proxy.close();
    },
  };
}
