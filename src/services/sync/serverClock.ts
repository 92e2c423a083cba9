/** The phone's clock, corrected by the offset that the last response showed. */
export interface ServerClock {
  getTimeMs(): number
  getOffsetMs(): number
  setServerTime(serverTime: string): void
}

export function createServerClock(
  getPhoneTimeMs: () => number,
  initialOffsetMs: number
): ServerClock {
  let offsetMs = initialOffsetMs
  return {
    getTimeMs: () => getPhoneTimeMs() + offsetMs,
    getOffsetMs: () => offsetMs,
    setServerTime(serverTime) {
      offsetMs = Date.parse(serverTime) - getPhoneTimeMs()
    },
  }
}
