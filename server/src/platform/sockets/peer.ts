import { SIGNED_OUT_CLOSE_CODE } from '@campus-market/core/chat-rules';
import type { WebSocket } from 'ws';
import type { Student } from '../http/route';

const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const SERVER_ERROR_CLOSE_CODE = 1011;

/** A signed-in student's open socket. */
export class Peer {
  private answeredPing = true;

  constructor(
    readonly socket: WebSocket,
    public student: Student,
    private readonly identify: () => Promise<Student | null>,
  ) {
    socket.on('pong', () => (this.answeredPing = true));
  }

  /** Drops a reader that has fallen far behind. */
  send(frame: object): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }

  /** Drops a socket that did not answer the last ping, as a phone that lost its signal never says goodbye. */
  checkPulse(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  /** Reads the student again, and closes the socket if their sign-in has ended. */
  async stillSignedIn(): Promise<boolean> {
    const student = await this.identify();
    if (student) this.student = student;
    else this.socket.close(SIGNED_OUT_CLOSE_CODE, 'Signed out');
    return student !== null;
  }

  /** Closes the socket so that the app connects again and catches up. */
  startOver(): void {
    this.socket.close(SERVER_ERROR_CLOSE_CODE);
  }
}
