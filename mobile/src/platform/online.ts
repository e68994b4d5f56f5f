import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import axios, { type AxiosError } from 'axios';
import { useSyncExternalStore } from 'react';
import { toApiError } from './api-error';
import { apiUrl } from './api-url';

const RECHECK_MS = 3_000;
const HEALTH_TIMEOUT_MS = 10_000;

export function setOnline(online: boolean): void {
  onlineManager.setOnline(online);
}

function isOnline(): boolean {
  return onlineManager.isOnline();
}

function subscribe(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

/** Online means that our server answers. The phone's own opinion is only a hint. */
export function useOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}

export async function checkConnection(): Promise<void> {
  try {
    await axios.get(apiUrl('/health'), { timeout: HEALTH_TIMEOUT_MS });
    setOnline(true);
  } catch (failure) {
    // Stalled jobs are the operator's concern: the server still answers.
    setOnline(toApiError(failure as AxiosError<undefined>, false).code === 'work_stalled');
  }
}

/** Follows the phone's network, and keeps asking our server while offline. Returns its stop. */
export function watchConnection(): () => void {
  // NetInfo would otherwise ping a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const recheck = (): void => {
    if (!isOnline()) void checkConnection();
  };
  const timer = setInterval(recheck, RECHECK_MS);
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOnline(false);
    else recheck();
  });
  return () => {
    clearInterval(timer);
    stopListening();
  };
}
