/** An erg value older than this is absent. */
export const READING_TIMEOUT_MS = 3000;
export const HEART_RATE_TIMEOUT_MS = 5000;

export const RETRY_INTERVAL_MS = 5000;
export const RETRY_PERIOD_MS = 120_000;

/**
 * A linked erg that sends no watts for this long is reconnected. The value exceeds the dropped
 * data that a threshold test allows, so reconnecting never invalidates a test.
 */
export const SILENCE_TIMEOUT_MS = 12_000;

export const SCAN_TIMEOUT_MS = 15_000;
export const PAIRING_TIMEOUT_MS = 15_000;
