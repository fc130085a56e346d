/** Orders `items` as in `ids`. Items that `ids` omits, such as one added meanwhile, keep their order at the end. */
export function sortByIds(items, ids) {
  const getRank = ({ id }) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

export function moveItem(items, fromIndex, toIndex) {
  const otherItems = items.filter((_item, index) => index !== fromIndex);
  return [...otherItems.slice(0, toIndex), items[fromIndex], ...otherItems.slice(toIndex)];
}
