/** How this browser adds the app to the home screen: through its own prompt, or by steps that the student takes. */
export type Installer = { prompt: () => void } | { steps: string };

/** Null where there is nothing to install, as on a phone. */
export function useInstaller(): Installer | null {
  return null;
}

export function watchInstallPrompt(): void {}
