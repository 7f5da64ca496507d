import type { HealthStore } from '~/types/export';

/** Implemented in health-store.ios.ts and health-store.android.ts. */
export declare const healthStore: HealthStore;
