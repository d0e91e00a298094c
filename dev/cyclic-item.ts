/** Returns the item at `index`, starting over after the last one. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
