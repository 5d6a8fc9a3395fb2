let listener: ((error: unknown) => void) | undefined;

/** Tells the user of a failure that no screen shows. */
export function announceFailure(error: unknown): void {
  listener?.(error);
}

export function onFailure(show: (error: unknown) => void): void {
  listener = show;
}
