function setting(name: string): string {
  const value = process.env[name];
  if (!value) throw new Error(`${name} is not set. Take \`test\` from support/fixtures.`);
  return value;
}

export const serverUrl = (): string => setting('E2E_URL');
export const sandboxUrl = (): string => setting('E2E_SANDBOX_URL');
export const backstageUrl = (): string => setting('E2E_BACKSTAGE_URL');
