import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 360;

/** On a narrow phone, or with large text, decoration gives way to words. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
