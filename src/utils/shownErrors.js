const listeners = new Set();

/** Tells of an error that the operator is shown, so that the log has its cause. */
export const noteShownError = error => listeners.forEach(tell => tell(error));

export function watchShownErrors(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
