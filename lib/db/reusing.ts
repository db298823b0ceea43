type Fields = Record<string, unknown>;

const isFields = (value: unknown): value is Fields => typeof value === 'object' && value !== null;
const sameValues = (a: object, b: object): boolean =>
  Object.keys(a).length === Object.keys(b).length &&
  Object.entries(a).every(([key, value]) => key in b && value === (b as Fields)[key]);

/**
 * `fresh`, built from the parts of `before` that have not changed, so that one tick draws one row. Both are plain
 * data. Rows are matched by id, wherever they have moved.
 */
export function reusing<T>(before: unknown, fresh: T): T {
  if (!isFields(before) || !isFields(fresh)) return fresh;
  let next: object;
  if (Array.isArray(fresh) && Array.isArray(before)) {
    const keyOf = (item: unknown, index: number): unknown => (isFields(item) && item.id) || index;
    const known = new Map(before.map((item, index) => [keyOf(item, index), item]));
    next = fresh.map((item, index) => reusing(known.get(keyOf(item, index)), item));
  } else next = Object.fromEntries(Object.entries(fresh).map(([key, value]) => [key, reusing(before[key], value)]));
  return (sameValues(next, before) ? before : next) as T;
}
