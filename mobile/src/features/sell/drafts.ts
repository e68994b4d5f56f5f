import { useEffect } from 'react';
import { accountStorage } from '@/platform/account-storage';
import { currentSession, useSession } from '@/platform/session';
import { createStore, useStore } from '@/platform/store';
import { confirm } from '@/ui/confirm';
import { toast } from '@/ui/toast';
import { type Draft, type FormValues, isBlank, newDraft, repeatedValues } from './form-values';
import { cancelUploads, resumeUploads } from './uploads';

const NAME = 'sell-draft';

/** The first is open on the Sell tab. */
type Drafts = [Draft, ...Draft[]];

const opened = createStore<{ token: string; drafts?: Drafts } | undefined>(undefined);

/** Drafts that cannot be read give way to a blank form. */
export async function loadDrafts(): Promise<Drafts> {
  try {
    const stored = (await accountStorage.getItem(NAME)) ?? '{}';
    const { others = [], ...open } = JSON.parse(stored) as Partial<Draft> & { others?: Draft[] };
    return [newDraft(open), ...others.map((other) => newDraft(other))];
  } catch {
    return [newDraft()];
  }
}

async function openFor(token: string): Promise<void> {
  opened.set({ token });
  const drafts = await loadDrafts();
  await resumeUploads(drafts.flatMap((draft) => draft.photos));
  if (opened.get()?.token === token) opened.set({ token, drafts });
}

/** Undefined until this sign-in's drafts have been read from the device. */
export function useDrafts(): Drafts | undefined {
  const token = useSession()?.token;
  const state = useStore(opened);
  useEffect(() => {
    if (token && opened.get()?.token !== token) void openFor(token);
  }, [token]);
  return state?.token === token ? state?.drafts : undefined;
}

function change(next: (drafts: Drafts) => Draft[]): void {
  const state = opened.get();
  if (!state?.drafts || state.token !== currentSession()?.token) return;
  const [open = newDraft(), ...rest] = next(state.drafts);
  const others = rest.filter((draft) => !isBlank(draft));
  opened.set({ ...state, drafts: [open, ...others] });
  accountStorage
    .setItem(NAME, JSON.stringify({ ...open, others }))
    .catch(() => toast("This device is full, so the draft won't outlast a restart."));
}

const without = (drafts: Draft[], id?: string): Draft[] => drafts.filter(({ draftId }) => draftId !== id);

export function saveDraft(values: FormValues): void {
  change((drafts) =>
    drafts.map((draft) => (draft.draftId === values.draftId ? { ...draft, ...values } : draft)),
  );
}

/** Opens the first of these. What was open waits under Drafts. */
export function startDrafts(...starts: Partial<Draft>[]): void {
  change((drafts) => [...starts.map((start) => newDraft(start)), ...drafts]);
}

export function openDraft(draft: Draft): void {
  change((drafts) => [draft, ...without(drafts, draft.draftId)]);
}

function deleteDraft({ draftId, photos }: FormValues): void {
  change(([open, ...others]) => [open.draftId === draftId ? newDraft() : open, ...without(others, draftId)]);
  cancelUploads(photos);
}

export async function askToDeleteDraft(values: FormValues): Promise<void> {
  const agreed = await confirm({
    title: 'Clear this draft?',
    message: 'Its photos and all that you typed will be gone.',
    confirmLabel: 'Clear draft',
    cancelLabel: 'Keep it',
    danger: true,
  });
  if (agreed) deleteDraft(values);
}

/** Under a new id, publishing it makes a listing of its own. */
export function renewDraft({ draftId, ...values }: FormValues): void {
  change((drafts) => [newDraft(values), ...without(drafts, draftId)]);
}

/** Puts away a draft that was published, and says whether the next of its batch has opened. */
export function finishDraft(values: FormValues): boolean {
  const drafts = opened.get()?.drafts ?? [];
  const inBatch = drafts[0]?.draftId === values.draftId && drafts[0]?.inBatch;
  const next = inBatch ? without(drafts, values.draftId).find((draft) => draft.inBatch) : undefined;
  deleteDraft(values);
  if (next) openDraft(next.condition || next.title ? next : { ...next, ...repeatedValues(values) });
  return next !== undefined;
}
