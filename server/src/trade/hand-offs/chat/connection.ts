import {
  type ChatErrorCode,
  type ChatMessage,
  type ClientFrame,
  clientFrameSchema,
  type ServerFrame,
} from '@campus-market/core/chat';
import {
  CHAT_ERRORS,
  type ChatPurpose,
  chatRefusal,
  MESSAGES_PER_MINUTE,
} from '@campus-market/core/chat-rules';
import type { RawData } from 'ws';
import { ApiError } from '../../../platform/http/errors';
import { enforceSharedLimit } from '../../../platform/limits';
import type { Services } from '../../../platform/services';
import type { Peer } from '../../../platform/sockets/peer';
import { firstUnread, markRead, messagePage, seatIn } from './messages';
import { MESSAGE_POSTED, type MessagePosted, postMessage } from './post-message';

const MAX_WAITING_FRAMES = 2 * MESSAGES_PER_MINUTE;

const MESSAGE_LIMIT = {
  name: 'chat-messages',
  points: MESSAGES_PER_MINUTE,
  seconds: 60,
  message: CHAT_ERRORS.rate_limited,
};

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
  /** Messages posted while the history is being read; null once it has been sent. */
  private heldBack: ChatMessage[] | null = [];
  private historyEnd = 0;
  private readonly sentSinceHistory = new Set<number>();

  constructor(
    private readonly services: Services,
    private readonly peer: Peer,
    private readonly chatId: string,
    private readonly purpose: ChatPurpose,
  ) {
    peer.socket.on('message', (data) => this.receive(parseFrame(data)));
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

  /** Resolves when what the student has already sent is stored. */
  settled(): Promise<void> {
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
        await markRead(this.services, this.peer.student.id, this.chatId, frame.position);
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
        this.peer.startOver();
      })
      .finally(() => (this.waitingFrames -= 1));
  }

  private async sendHistory(): Promise<void> {
    const heldBack = (this.heldBack ??= []);
    if (!(await this.peer.stillSignedIn())) return;
    const { chatId } = this;
    const { student } = this.peer;
    const { readOnly } = await seatIn(this.services, chatId, student, this.purpose);
    const { items: messages, nextCursor } = await messagePage(this.services, chatId);
    const unread = await firstUnread(this.services, student.id, chatId);
    this.send({ type: 'history', messages, nextCursor, readOnly, firstUnread: unread });

    this.heldBack = null;
    this.historyEnd = messages.at(-1)?.position ?? 0;
    for (const message of heldBack) this.deliver(message);
  }

  private async post(draft: { text: string; clientId?: string }): Promise<void> {
    if (!(await this.peer.stillSignedIn())) return;
    const { chatId } = this;
    const { student } = this.peer;
    try {
      await enforceSharedLimit(this.services, MESSAGE_LIMIT, student.id);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return this.refuse('rate_limited', draft.clientId);
    }
    const outcome = await postMessage(this.services, student, chatId, { ...draft, purpose: this.purpose });
    if ('refused' in outcome) return this.refuse(outcome.refused, draft.clientId, draft.text);
    this.sendMessage(outcome.stored);
    // A repeat is announced too: the process that stored it may have died before it could.
    void this.services.bus.publish(MESSAGE_POSTED, {
      chatId,
      message: outcome.stored,
    } satisfies MessagePosted);
  }

  private sendMessage(message: ChatMessage): void {
    this.sentSinceHistory.add(message.position);
    this.send({ type: 'message', ...message });
  }

  private refuse(code: ChatErrorCode, clientId?: string, text?: string): void {
    this.send({ type: 'error', code, message: chatRefusal(code, text), clientId });
  }

  private send(frame: ServerFrame): void {
    this.peer.send(frame);
  }
}
