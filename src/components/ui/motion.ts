/** Reanimated skips an animation with this configuration when Reduce Motion is on. */
export const FADE_TIMING = { duration: 200 };
