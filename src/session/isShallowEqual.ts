/** Compares two flat objects of one type, field by field. */
export function isShallowEqual<Value extends object>(
  first: Value,
  second: Value,
): boolean {
  const keys = Object.keys({...first, ...second}) as (keyof Value)[];
  return keys.every(key => first[key] === second[key]);
}
