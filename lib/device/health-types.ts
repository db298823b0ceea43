import type { Instant } from '@voice-planner/language';

/** `type` and `severity` are words to show. `severity` is empty where the store holds none. */
export type SymptomSample = { id: string; type: string; severity: string; start: Instant; end: Instant };

/** `silent`: iOS gave no sample of any age, which is how both a refusal and an empty store look. */
export type HealthOff = 'unavailable' | 'denied' | 'silent';

/** The phone's health store, read-only. */
export interface HealthStore {
  /** What to tell the user in each state, since the stores differ. */
  help: Partial<Record<HealthOff | 'connected', string>>;
  /** Left out where there is no store to connect. */
  requestAccess?: () => Promise<void>;
  openSettings?: () => Promise<void>;
  symptomsBetween(from: Instant, until: Instant): Promise<SymptomSample[] | HealthOff>;
}

export interface SymptomCache {
  load(): Promise<SymptomSample[]>;
  replace(samples: SymptomSample[]): Promise<void>;
}
