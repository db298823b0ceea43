import type { HealthStore } from './health-types';

export const healthStore: HealthStore = {
  help: { unavailable: 'A browser has no health store. The phone app reads Apple Health or Health Connect.' },
  symptomsBetween: async () => 'unavailable',
};
