import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { ApiError, notFound } from '../http/errors';
import type { Student } from '../http/route';
import type { Services } from '../services';
import { Groups } from './groups';
import { BEARER_PROTOCOL, refuseUpgrade, tokenOf } from './handshake';
import { Peer } from './peer';

export interface SocketEndpoint {
  /** Matched against the path, without its query or a closing slash. */
  path: RegExp;
  /** Throws the refusal, or gives what to do once the socket is open. `params` are the path's groups. */
  admit(student: Student, params: string[]): Promise<(peer: Peer) => void>;
  /** Called once every socket has been cut. */
  stop(): unknown;
}

interface SignIns {
  authenticate(services: Services, token: string): Promise<Student | null>;
  /** The bus channel that names a `userId` whose sockets are to be checked again. */
  recheckChannel: string;
}

const MAX_FRAME_BYTES = 64 * 1024;
const SOCKETS_PER_ACCOUNT = 100;
const PING_EVERY_SECONDS = 30;
const PINGS_BETWEEN_SIGN_IN_CHECKS = 20;

/** Serves every socket of the service on the HTTP server, and returns the function that stops them. */
export function serveSockets(
  services: Services,
  server: Server,
  endpoints: SocketEndpoint[],
  signIns: SignIns,
): () => Promise<void> {
  const accounts = new Groups<Peer>();
  // Each second pings one slice of the sockets, so that thousands of them make no burst.
  const slices = new Groups<Peer>();
  let opened = 0;
  let seconds = 0;
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    handleProtocols: (offered) => offered.has(BEARER_PROTOCOL) && BEARER_PROTOCOL,
  });
  const logFailure = (err: unknown): void => services.log.debug({ err }, 'socket failed');
  const checkSignIn = (peer: Peer): void => void peer.stillSignedIn().catch(() => peer.startOver());

  function track(peer: Peer): Peer {
    const slice = String(opened++ % PING_EVERY_SECONDS);
    accounts.add(peer.student.id, peer);
    slices.add(slice, peer);
    peer.socket.on('error', logFailure).on('close', () => {
      accounts.remove(peer.student.id, peer);
      slices.remove(slice, peer);
    });
    return peer;
  }

  async function open(request: IncomingMessage, socket: Duplex, head: Buffer): Promise<void> {
    const path = (request.url ?? '').replace(/\/?(\?.*)?$/s, '');
    const endpoint = endpoints.find((candidate) => candidate.path.test(path));
    if (!endpoint) throw notFound('socket');
    const token = tokenOf(request) ?? '';
    const identify = signIns.authenticate.bind(null, services, token);
    const student = await identify();
    if (!student) throw new ApiError(401, 'unauthorized', 'Sign in to continue.');
    const join = await endpoint.admit(student, endpoint.path.exec(path)?.slice(1) ?? []);
    if (accounts.of(student.id).size >= SOCKETS_PER_ACCOUNT) {
      throw new ApiError(429, 'rate_limited', `An account can have ${SOCKETS_PER_ACCOUNT} sockets open.`);
    }
    sockets.handleUpgrade(request, socket, head, (ws) => join(track(new Peer(ws, student, identify))));
  }

  server.on('upgrade', (request, socket, head) => {
    socket.on('error', logFailure);
    open(request, socket, head).catch((error: unknown) => {
      if (error instanceof ApiError) return refuseUpgrade(socket, error);
      services.log.error({ err: error }, 'socket handshake failed');
      socket.destroy();
    });
  });
  const unsubscribe = services.bus.subscribe<{ userId: string }>(signIns.recheckChannel, ({ userId }) =>
    accounts.of(userId).forEach(checkSignIn),
  );
  const pulse = setInterval(() => {
    const round = Math.ceil(++seconds / PING_EVERY_SECONDS);
    for (const peer of slices.of(String(seconds % PING_EVERY_SECONDS))) {
      peer.checkPulse();
      if (round % PINGS_BETWEEN_SIGN_IN_CHECKS === 0) checkSignIn(peer);
    }
  }, 1000);

  return async () => {
    clearInterval(pulse);
    unsubscribe();
    sockets.close();
    for (const { socket } of accounts.everyone()) socket.terminate();
    await Promise.all(endpoints.map((endpoint) => endpoint.stop()));
  };
}
