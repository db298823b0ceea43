import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import { capitalise } from '@voice-planner/language';
import { Linking } from 'react-native';

import type { HealthStore, SymptomSample } from './health-types';

const PREFIX = 'HKCategoryTypeIdentifier';
// prettier-ignore
const SYMPTOMS = [
  'AbdominalCramps', 'Acne', 'AppetiteChanges', 'BladderIncontinence', 'Bloating', 'BreastPain',
  'ChestTightnessOrPain', 'Chills', 'Constipation', 'Coughing', 'Diarrhea', 'Dizziness', 'DrySkin', 'Fainting',
  'Fatigue', 'Fever', 'GeneralizedBodyAche', 'HairLoss', 'Headache', 'Heartburn', 'HotFlashes', 'LossOfSmell',
  'LossOfTaste', 'LowerBackPain', 'MemoryLapse', 'MoodChanges', 'Nausea', 'NightSweats', 'PelvicPain',
  'RapidPoundingOrFlutteringHeartbeat', 'RunnyNose', 'ShortnessOfBreath', 'SinusCongestion', 'SkippedHeartbeat',
  'SleepChanges', 'SoreThroat', 'VaginalDryness', 'Vomiting', 'Wheezing',
] as const;
type Symptom = (typeof SYMPTOMS)[number];

const toRead = SYMPTOMS.map((symptom) => `${PREFIX}${symptom}` as const);

/** In every scale, 1 records that the symptom was absent, and 0 that it came with no degree. */
const ABSENT = 1;
const SEVERITY: Record<number, string> = { 2: 'Mild', 3: 'Moderate', 4: 'Severe' };
const APPETITE: Record<number, string> = { 2: 'Decreased', 3: 'Increased' };

const WHERE_TO_ALLOW = 'Settings › Privacy & Security › Health › Voice Planner';

async function samplesOf(symptom: Symptom, startDate: Date, endDate: Date): Promise<SymptomSample[]> {
  // A limit of zero is no limit.
  const samples = await queryCategorySamples(`${PREFIX}${symptom}`, {
    limit: 0,
    filter: { date: { startDate, endDate } },
  });
  return samples
    .filter(({ value }) => Number(value) !== ABSENT)
    .map((sample) => ({
      id: sample.uuid,
      type: capitalise(symptom.replace(/\B[A-Z]/g, ' $&').toLowerCase()),
      severity: (symptom === 'AppetiteChanges' ? APPETITE : SEVERITY)[sample.value] ?? '',
      start: sample.startDate.toISOString(),
      end: sample.endDate.toISOString(),
    }));
}

export const healthStore: HealthStore = {
  help: {
    unavailable: 'Apple Health is not available on this device.',
    denied: 'Connect to see the symptoms that you have logged in Apple Health.',
    silent: `Either access was refused, or Health holds no symptoms yet. To allow it, go to ${WHERE_TO_ALLOW}.`,
  },
  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization({ toRead });
  },
  openSettings: () => Linking.openSettings(),
  async symptomsBetween(from, until) {
    if (!isHealthDataAvailable()) return 'unavailable';
    // Querying a type that was never requested can crash.
    if ((await getRequestStatusForAuthorization({ toRead })) !== AuthorizationRequestStatus.unnecessary)
      return 'denied';
    const found = await Promise.all(SYMPTOMS.map((symptom) => samplesOf(symptom, new Date(from), new Date(until))));
    if (found.flat().length) return found.flat();
    const ever = await Promise.all(toRead.map((type) => queryCategorySamples(type, { limit: 1 })));
    return ever.flat().length ? [] : 'silent';
  },
};
