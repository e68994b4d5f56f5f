import { Directory, File, Paths } from 'expo-file-system';

// The picker's own files are in a cache that the phone may empty, and iOS moves an app's folder with each update.
const folder = (): Directory => new Directory(Paths.document, 'draft-photos');

/** Copies of picked photos that outlast a restart. */
export const keptPhotos = {
  async keep(id: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    new File(uri).copy(new File(folder(), id));
  },

  async addressOf(id: string): Promise<string | undefined> {
    const file = new File(folder(), id);
    return file.exists ? file.uri : undefined;
  },

  async eraseAllBut(ids: string[]): Promise<void> {
    if (!folder().exists) return;
    for (const file of folder().list()) if (!ids.includes(file.name)) file.delete();
  },
};
