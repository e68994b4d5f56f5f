/** Only a reload mends a screen whose code failed to download. */
export function restartScreen(): void {
  window.location.reload();
}
