import { once } from 'node:events';
import type { LiveEvent } from '@campus-market/core/api/events';
import { WebSocket } from 'ws';

export interface Watcher {
  socket: WebSocket;
  frames: LiveEvent[];
  /** Gives the frames that this process has sent since the last call. */
  take(): Promise<LiveEvent[]>;
}

/** Opens `/events` as an app would. */
export async function watchEvents(serverUrl: string, { token }: { token: string }): Promise<Watcher> {
  const socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/events`, ['bearer', token]);
  const frames: LiveEvent[] = [];
  socket.on('message', (data) => {
    const frame = JSON.parse(String(data));
    if (frame.type === 'pong') socket.emit('caught-up');
    else frames.push(frame);
  });
  await once(socket, 'open');
  return {
    socket,
    frames,
    async take() {
      socket.send('{"type":"ping"}');
      await once(socket, 'caught-up');
      return frames.splice(0);
    },
  };
}
