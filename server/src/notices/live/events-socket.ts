import { BUS_RECONNECTED } from '../../platform/bus';
import type { Services } from '../../platform/services';
import { Groups } from '../../platform/sockets/groups';
import type { Peer } from '../../platform/sockets/peer';
import type { SocketEndpoint } from '../../platform/sockets/serve-sockets';
import { createCampusCrier } from './campus-crier';
import { LIVE_SIGNAL, type Signal } from './signals';

export function eventsSocket({ bus }: Services): SocketEndpoint {
  const students = new Groups<Peer>();
  const campuses = new Groups<Peer>();
  const cry = createCampusCrier(campuses);

  function join(peer: Peer): void {
    const { id, campusId } = peer.student;
    students.add(id, peer);
    campuses.add(campusId, peer);
    // An app cannot see the protocol's own pings, so it sends a frame to learn that the line is alive.
    peer.socket.on('message', () => peer.send({ type: 'pong' }));
    peer.socket.on('close', () => {
      students.remove(id, peer);
      campuses.remove(campusId, peer);
    });
  }

  const subscriptions = [
    bus.subscribe<Signal>(LIVE_SIGNAL, ({ frame, campus, students: told }) => {
      for (const userId of told) for (const peer of students.of(userId)) peer.send(frame);
      if (campus && frame.listingId) cry({ ...campus, listingId: frame.listingId });
    }),
    // Events may have been missed, and an app refetches after each reconnect.
    bus.subscribe(BUS_RECONNECTED, () => {
      for (const peer of students.everyone()) peer.startOver();
    }),
  ];

  return {
    path: /^\/events$/,
    admit: async () => join,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
    },
  };
}
