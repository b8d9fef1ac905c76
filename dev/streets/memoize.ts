/** Calls `compute` on first use and keeps the result. */
export function memoize<Value>(compute: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= compute());
}
