import type { CSSProperties } from 'react';
import { radius, useColors } from './theme';

/** Makes one of the browser's own inputs look like ours. */
export function useBrowserInputStyle(): CSSProperties {
  const colors = useColors();
  return {
    boxSizing: 'border-box',
    minHeight: 50,
    padding: '0 14px',
    border: `1px solid ${colors.inputBorder}`,
    borderRadius: radius.card,
    background: colors.surface,
    color: colors.ink,
    font: '16px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  };
}
