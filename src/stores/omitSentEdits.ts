/** The entries of `edits` that changed while the request with `sentEdits` was running. */
export function omitSentEdits<Edits extends object>(
  edits: Edits,
  sentEdits: Edits,
): Edits {
  return Object.fromEntries(
    Object.entries(edits).filter(
      ([name, value]) => sentEdits[name as keyof Edits] !== value,
    ),
  ) as Edits;
}
