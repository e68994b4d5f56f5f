import { createStore, delMany, get, keys, set } from 'idb-keyval';

const store = createStore('draft-photos', 'photos');

export const keptPhotos = {
  async keep(id: string, uri: string): Promise<void> {
    // Safari's private windows store bytes, but no Blob.
    await set(id, await (await fetch(uri)).arrayBuffer(), store);
  },

  async addressOf(id: string): Promise<string | undefined> {
    const bytes = await get<ArrayBuffer>(id, store);
    return bytes && URL.createObjectURL(new Blob([bytes]));
  },

  async eraseAllBut(ids: string[]): Promise<void> {
    const unwanted = (await keys<string>(store)).filter((id) => !ids.includes(id));
    await delMany(unwanted, store);
  },
};
