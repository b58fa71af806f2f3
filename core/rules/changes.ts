export function isSame(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The fields of `wanted` that `current` also has, with another value. */
export function differences<T extends object>(current: T, wanted: Partial<NoInfer<T>>): Partial<T> {
  const changed: Partial<T> = {};
  for (const key of Object.keys(current) as (keyof T)[]) {
    if (wanted[key] !== undefined && !isSame(wanted[key], current[key])) {
      changed[key] = wanted[key];
    }
  }
  return changed;
}

export function isEmpty(change: object): boolean {
  return Object.keys(change).length === 0;
}
