import { shallow } from 'zustand/vanilla/shallow';

/** Returns a function that calls `rebuild` only when the items differ, by identity, from the last ones. */
export function skipUnchanged<Item>(
  rebuild: (items: readonly Item[]) => void,
): (items: readonly Item[]) => void {
  let lastItems: readonly Item[] = [];
  return function rebuildIfChanged(items) {
    if (shallow(lastItems, items)) return;
    lastItems = items;
    rebuild(items);
  };
}
