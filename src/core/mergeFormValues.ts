function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isSameValue(left: unknown, right: unknown): boolean {
  return Array.isArray(left) ? JSON.stringify(left) === JSON.stringify(right) : Object.is(left, right);
}

/** Keeps each field of `current` that differs from `base`, and takes the others from `latest`. An array is one field. */
export function mergeFormValues(base: unknown, current: unknown, latest: unknown): unknown {
  if (!isRecord(base) || !isRecord(current) || !isRecord(latest))
    return isSameValue(base, current) ? latest : current;
  const keys = Object.keys({ ...latest, ...current });
  return Object.fromEntries(keys.map((key) => [key, mergeFormValues(base[key], current[key], latest[key])]));
}
