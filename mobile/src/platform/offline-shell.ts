/** A phone app already carries its own code. */
export function installOfflineShell(): void {}
