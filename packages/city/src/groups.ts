/** Items sorted by key: those with key `k` are `items[first[k]]` up to `items[first[k + 1]]`. */
interface Groups {
  first: Uint32Array;
  items: Uint32Array;
}

/** Groups the indexes of `keys` by their values, keeping their order. */
export function groupByKey(keys: ArrayLike<number>, keyCount: number): Groups {
  const first = new Uint32Array(keyCount + 1);
  for (let item = 0; item < keys.length; item++) first[keys[item] + 1]++;
  for (let key = 0; key < keyCount; key++) first[key + 1] += first[key];
  const next = first.slice(0, keyCount);
  const items = new Uint32Array(keys.length);
  for (let item = 0; item < keys.length; item++) items[next[keys[item]]++] = item;
  return { first, items };
}
