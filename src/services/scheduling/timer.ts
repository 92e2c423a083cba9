/** Holds at most one pending timeout. */
export interface Timer {
  /** Replaces the pending timeout. */
  schedule(callback: () => void, delayMs: number): void
  cancel(): void
}

export function createTimer(): Timer {
  let timeoutId: ReturnType<typeof setTimeout> | undefined
  const cancel = (): void => clearTimeout(timeoutId)
  return {
    schedule(callback, delayMs) {
      cancel()
      timeoutId = setTimeout(callback, delayMs)
    },
    cancel,
  }
}
