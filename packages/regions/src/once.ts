/** Boundaries are unpacked on first use, so that importing them costs a start-up nothing. */
export function once<Value>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
