/** A `catch` handler for a failure that the app carries on without. It logs, and stands in with null. */
export function warn(what: string): (cause: unknown) => null {
  return (cause) => {
    console.warn(what, cause);
    return null;
  };
}
