function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Run the journeys through playwright.config.ts.`);
  return value;
}

export const serverUrl = (): string => setting('E2E_URL');
export const sandboxUrl = (): string => setting('E2E_SANDBOX_URL');
