export function fileUnder<Item>(files: Map<string, Item[]>, key: string, item: Item): void {
  const file = files.get(key);
  if (file) file.push(item);
  else files.set(key, [item]);
}
