import { type ComponentType, createElement, type ReactElement, Suspense, use } from 'react';
import { createStore, useStore } from '@/platform/store';
import { LoadingState } from '@/ui/states';

type Screens = (typeof import('./later-screens'))['SCREENS'];

/** The feed's photos come first. */
const HEAD_START_MS = 1500;

const loaded = createStore<Screens | undefined>(undefined);
let awaited: Promise<Screens> | undefined;

async function load(): Promise<Screens> {
  const { SCREENS } = await import('./later-screens');
  loaded.set(SCREENS);
  return SCREENS;
}

/** A screen that browsing does not need, and so is left out of the first load. */
export function later(name: keyof Screens): ComponentType {
  const wait = (): Promise<Screens> => (awaited ??= load());
  const Screen = (): ReactElement => createElement((useStore(loaded) ?? use(wait()))[name]());
  return function Later() {
    return createElement(Suspense, { fallback: createElement(LoadingState) }, createElement(Screen));
  };
}

/** For what draws nothing: it starts once the later screens have come, and does not hurry them. */
export function unhurried(name: keyof Screens): ComponentType {
  return function Unhurried() {
    const screens = useStore(loaded);
    return screens ? createElement(screens[name]()) : null;
  };
}

/** A failure here is met again, and shown, when such a screen is opened. */
export function fetchLaterScreens(): void {
  setTimeout(() => load().catch(() => {}), HEAD_START_MS);
}
