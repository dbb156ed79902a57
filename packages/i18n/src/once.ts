/** Builds a value at its first use. An Intl formatter takes milliseconds to build on a phone. */
export const once = <Value>(build: () => Value): (() => Value) => {
  let value: Value | undefined;
  return () => (value ??= build());
};
