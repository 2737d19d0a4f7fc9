/** Caches a pure function for the life of the process, so its inputs must come from a small set. */
export function memoize<Inputs extends (string | number)[], Result>(
  compute: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  const results = new Map<string, Result>();
  return (...inputs) => {
    const key = inputs.join();
    const result = results.get(key) ?? compute(...inputs);
    results.set(key, result);
    return result;
  };
}
