import type { ChatErrorCode } from '@campus-market/core/chat';
import { messageProblem } from '@campus-market/core/chat-rules';
import { accountStorage } from '@/platform/account-storage';
import { newId } from '@/platform/new-id';
import { createStore, type Store } from '@/platform/store';

export interface OutgoingMessage {
  clientId: string;
  text: string;
}

interface UnsentState {
  draft: string;
  /** Sent, or waiting to be, and not yet acknowledged by the server. */
  outbox: OutgoingMessage[];
  problem: ChatErrorCode | null;
}

/** All that the student has typed in one chat and the server does not hold yet. It outlives the app. */
export interface Unsent {
  state: Store<UnsentState>;
  restored: Promise<void>;
  edit: (draft: string) => void;
  /** Moves the draft to the outbox. A draft that may not be sent stays where it is, with the reason. */
  submit: () => OutgoingMessage | null;
  /** Puts ready-made words in the outbox, and leaves the draft alone. */
  queue: (text: string) => OutgoingMessage;
  acknowledge: (clientIds: (string | null)[]) => void;
  takeBack: (clientId: string | undefined, problem: ChatErrorCode) => void;
}

export function createUnsent(chatId: string): Unsent {
  const key = `chat-unsent:${chatId}`;
  const state = createStore<UnsentState>({ draft: '', outbox: [], problem: null });

  async function restore(): Promise<void> {
    const stored = await accountStorage.getItem(key);
    if (!stored) return;
    const saved = JSON.parse(stored) as Omit<UnsentState, 'problem'>;
    const { draft, outbox, problem } = state.get();
    state.set({ draft: saved.draft + draft, outbox: [...saved.outbox, ...outbox], problem });
  }
  const restored = restore();

  function save(): Promise<void> {
    const { draft, outbox } = state.get();
    return draft === '' && outbox.length === 0
      ? accountStorage.removeItem(key)
      : accountStorage.setItem(key, JSON.stringify({ draft, outbox }));
  }

  function update(change: Partial<UnsentState>): void {
    state.set({ ...state.get(), ...change });
    void restored.then(save);
  }

  function queue(text: string): OutgoingMessage {
    const message = { clientId: newId(), text };
    update({ outbox: [...state.get().outbox, message] });
    return message;
  }

  return {
    state,
    restored,
    edit: (draft) => update({ draft, problem: null }),
    queue,
    submit(): OutgoingMessage | null {
      const text = state.get().draft.trim();
      const problem = messageProblem(text);
      update(problem ? { problem } : { draft: '', problem });
      return problem ? null : queue(text);
    },
    acknowledge(clientIds): void {
      update({ outbox: state.get().outbox.filter(({ clientId }) => !clientIds.includes(clientId)) });
    },
    takeBack(clientId, problem): void {
      const { draft, outbox } = state.get();
      const refused = outbox.find((message) => message.clientId === clientId);
      update({
        draft: [refused?.text, draft].filter(Boolean).join('\n'),
        outbox: outbox.filter((message) => message !== refused),
        problem,
      });
    },
  };
}
