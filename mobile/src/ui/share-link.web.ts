import { setStringAsync } from 'expo-clipboard';
import { toast } from './toast';

/** Not every browser has a share sheet, and all have a clipboard. */
export async function shareLink(_title: string, url: string): Promise<void> {
  await setStringAsync(url);
  toast('Link copied');
}
