export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}

export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
