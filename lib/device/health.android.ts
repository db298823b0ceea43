import type { Instant } from '@voice-planner/language';
import { Linking } from 'react-native';
import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';

import type { HealthStore, SymptomSample } from './health-types';

// The library has no symptom record, so these three are shown as they were recorded.
const NAMES = {
  BodyTemperature: 'Body temperature',
  IntermenstrualBleeding: 'Spotting',
  MenstruationFlow: 'Menstrual flow',
};
type Kind = keyof typeof NAMES;
const KINDS = Object.keys(NAMES) as Kind[];
const FLOW: Record<number, string> = { 1: 'Light', 2: 'Medium', 3: 'Heavy' };

const ready = async (): Promise<boolean> =>
  (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();

function degreeOf(record: RecordResult<Kind>): string {
  const { temperature, flow } = record as Partial<RecordResult<'BodyTemperature'> & RecordResult<'MenstruationFlow'>>;
  if (temperature) return `${temperature.inCelsius.toFixed(1)} °C (${temperature.inFahrenheit.toFixed(1)} °F)`;
  return FLOW[flow ?? 0] ?? '';
}

async function samplesOf(kind: Kind, startTime: Instant, endTime: Instant): Promise<SymptomSample[]> {
  const samples: SymptomSample[] = [];
  let pageToken: string | undefined;
  do {
    const timeRangeFilter = { operator: 'between' as const, startTime, endTime };
    const page = await readRecords(kind, { timeRangeFilter, ...(pageToken && { pageToken }) });
    for (const record of page.records) {
      // Android leaves out the milliseconds when there are none, and these must sort as text.
      const start = new Date(record.time).toISOString();
      const id = record.metadata?.id ?? `${kind} ${start}`;
      samples.push({ id, type: NAMES[kind], severity: degreeOf(record), start, end: start });
    }
    pageToken = page.pageToken;
  } while (pageToken);
  return samples;
}

const ONLY_THESE = 'On Android, the app can read only body temperature, menstrual flow and spotting.';

export const healthStore: HealthStore = {
  help: {
    unavailable: 'Health Connect is missing or out of date. Install it from Google Play, then connect.',
    denied: `Connect, or allow Voice Planner in Health Connect’s settings. ${ONLY_THESE}`,
    connected: ONLY_THESE,
  },
  async requestAccess() {
    if (await ready()) await requestPermission(KINDS.map((recordType) => ({ accessType: 'read', recordType })));
  },
  openSettings: async () => ((await ready()) ? openHealthConnectSettings() : Linking.openSettings()),
  async symptomsBetween(from, until) {
    if (!(await ready())) return 'unavailable';
    const granted = await getGrantedPermissions();
    const allowed = KINDS.filter((kind) =>
      granted.some(({ accessType, recordType }) => accessType === 'read' && recordType === kind),
    );
    if (!allowed.length) return 'denied';
    return (await Promise.all(allowed.map((kind) => samplesOf(kind, from, until)))).flat();
  },
};
