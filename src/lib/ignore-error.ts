/** Rejection handler for a call whose failure has no consequence. Each call site gives the reason. */
export function ignoreError(): undefined {
  return undefined;
}
