import type { SymptomCache } from './health-types';

/** A browser has no health store, so there is never anything to keep. */
export const symptomCache: SymptomCache = { load: async () => [], replace: async () => undefined };
