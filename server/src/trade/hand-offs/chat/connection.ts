import {
  clientFrameSchema,
  type ChatErrorCode,
  type ChatMessage,
  type ClientFrame,
  type ServerFrame,
} from '@campus-market/core/chat';
import {
  CHAT_ERRORS,
  isChatReadOnly,
  MESSAGES_PER_MINUTE,
  SIGNED_OUT_CLOSE_CODE,
} from '@campus-market/core/chat-rules';
import type { RawData, WebSocket } from 'ws';
import { authenticate } from '../../../access/sign-ins';
import { ApiError } from '../../../platform/http/errors';
import type { Student } from '../../../platform/http/route';
import { enforceSharedLimit } from '../../../platform/limits';
import type { Services } from '../../../platform/services';
import { chatOrder, markRead, messagePage } from './messages';
import { MESSAGE_POSTED, type MessagePosted, postMessage } from './post-message';

const MAX_WAITING_FRAMES = 2 * MESSAGES_PER_MINUTE;
const MAX_UNSENT_BYTES = 4 * 1024 * 1024;
const SERVER_ERROR_CLOSE_CODE = 1011;

const MESSAGE_LIMIT = {
  name: 'chat-messages',
  points: MESSAGES_PER_MINUTE,
  seconds: 60,
  message: CHAT_ERRORS.rate_limited,
};

export interface Admission {
  token: string;
  student: Student;
  orderId: string;
}

function parseFrame(data: RawData): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(data.toString()));
  } catch {
    return null;
  }
}

/** One student's socket on one chat. Its history goes out first, and its frames are handled in order. */
export class ChatConnection {
  private work: Promise<void> = Promise.resolve();
  private waitingFrames = 0;
  private answeredPing = true;
  /** Messages posted while the history is being read; null once it has been sent. */
  private heldBack: ChatMessage[] | null = [];
  private historyEnd = 0;
  private readonly sentSinceHistory = new Set<number>();

  constructor(
    private readonly services: Services,
    private readonly socket: WebSocket,
    readonly admission: Admission,
  ) {
    socket.on('message', (data) => this.receive(parseFrame(data)));
    socket.on('pong', () => (this.answeredPing = true));
    socket.on('error', (error) => services.log.debug({ err: error }, 'chat socket failed'));
    this.catchUp();
  }

  catchUp(): void {
    this.inTurn(() => this.sendHistory());
  }

  deliver(message: ChatMessage): void {
    if (this.heldBack) this.heldBack.push(message);
    else if (message.position > this.historyEnd && !this.sentSinceHistory.has(message.position))
      this.sendMessage(message);
  }

  /** Drops a socket that did not answer the last ping, as a phone that lost its signal never says goodbye. */
  checkPulse(): void {
    if (!this.answeredPing) return this.socket.terminate();
    this.answeredPing = false;
    this.socket.ping();
  }

  signOut(): void {
    this.socket.close(SIGNED_OUT_CLOSE_CODE, 'Signed out');
  }

  /** Cuts the socket, and resolves when what it had already sent is stored. */
  stop(): Promise<void> {
    this.socket.terminate();
    return this.work;
  }

  private receive(frame: ClientFrame | null): void {
    const clientId = frame?.type === 'message' ? frame.clientId : undefined;
    if (this.waitingFrames >= MAX_WAITING_FRAMES) return this.refuse('rate_limited', clientId);
    this.inTurn(async () => {
      if (!frame) this.refuse('invalid');
      else if (frame.type === 'ping') this.send({ type: 'pong' });
      else if (frame.type === 'message') await this.post(frame);
      else {
        const { student, orderId } = this.admission;
        await markRead(this.services, student.id, orderId, frame.position);
        this.send({ type: 'read' });
      }
    });
  }

  private inTurn(task: () => Promise<void>): void {
    this.waitingFrames += 1;
    this.work = this.work
      .then(task)
      .catch((error: unknown) => {
        this.services.log.error({ err: error }, 'chat frame failed');
        // The app connects again and repeats what was not acknowledged.
        this.socket.close(SERVER_ERROR_CLOSE_CODE);
      })
      .finally(() => (this.waitingFrames -= 1));
  }

  /** Covers a token that expires while the socket is open, and a sign-out that raced the handshake. */
  private async stillSignedIn(): Promise<boolean> {
    const student = await authenticate(this.services, this.admission.token);
    if (!student) this.signOut();
    return student !== null;
  }

  private async sendHistory(): Promise<void> {
    const heldBack = (this.heldBack ??= []);
    if (!(await this.stillSignedIn())) return;
    const { student, orderId } = this.admission;
    const order = await chatOrder(this.services.db, orderId, student.id);
    const { items: messages, nextCursor } = await messagePage(this.services, orderId);
    const readOnly = isChatReadOnly(order, this.services.clock.now());
    this.send({ type: 'history', messages, nextCursor, readOnly });

    this.heldBack = null;
    this.historyEnd = messages.at(-1)?.position ?? 0;
    for (const message of heldBack) this.deliver(message);
  }

  private async post(draft: { text: string; clientId?: string }): Promise<void> {
    if (!(await this.stillSignedIn())) return;
    const { student, orderId } = this.admission;
    try {
      await enforceSharedLimit(this.services, MESSAGE_LIMIT, student.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return this.refuse('rate_limited', draft.clientId);
    }
    const outcome = await postMessage(this.services, student, orderId, draft);
    if ('refused' in outcome) return this.refuse(outcome.refused, draft.clientId);
    this.sendMessage(outcome.stored);
    // A repeat is announced too: the process that stored it may have died before it could.
    await this.services.bus.publish(MESSAGE_POSTED, {
      orderId,
      message: outcome.stored,
    } satisfies MessagePosted);
  }

  private sendMessage(message: ChatMessage): void {
    this.sentSinceHistory.add(message.position);
    this.send({ type: 'message', ...message });
  }

  private refuse(code: ChatErrorCode, clientId?: string): void {
    this.send({ type: 'error', code, message: CHAT_ERRORS[code], clientId });
  }

  private send(frame: ServerFrame): void {
    if (this.socket.bufferedAmount > MAX_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(frame));
  }
}
