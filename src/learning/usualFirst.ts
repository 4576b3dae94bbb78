/** The items that `usual` names, in its order, and then the rest in theirs. */
export function usualFirst<Item>(
  items: readonly Item[],
  usual: readonly string[],
  nameOf: (item: Item) => string = String,
): Item[] {
  const first = usual.flatMap(name =>
    items.filter(item => nameOf(item) === name),
  );
  return [...new Set([...first, ...items])];
}
