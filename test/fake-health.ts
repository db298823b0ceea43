// Stands in for HealthKit and Health Connect, which both need a phone. Import it before anything that
// reaches lib/health.

const initial = () => ({
  available: true,
  asked: false,
  /** What the user answers when asked, or has since chosen in the system's settings. */
  allows: true,
  /** A locked iPhone refuses to be read. */
  locked: false,
  /** By HealthKit identifier or Health Connect record type, in that library's own shape. */
  records: {},
  requested: [],
});

export const phoneHealth = initial();
export const resetHealth = () => void Object.assign(phoneHealth, initial());

const PAGE_SIZE = 2;

function stored(type) {
  if (phoneHealth.locked) throw new Error('The store is locked.');
  return phoneHealth.records[type] ?? [];
}

const mockHealthKit = {
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  isHealthDataAvailable: () => phoneHealth.available,
  getRequestStatusForAuthorization: async () => (phoneHealth.asked ? 2 : 1),
  async requestAuthorization({ toRead, toShare }) {
    if (toShare) throw new Error('The app may only read.');
    Object.assign(phoneHealth, { asked: true, requested: toRead });
    return true;
  },
  async queryCategorySamples(type, { limit, filter }) {
    if (!phoneHealth.requested.includes(type)) throw new Error('Authorization not determined');
    // A refusal looks like an empty store.
    const samples = (phoneHealth.allows ? stored(type) : []).filter(
      ({ startDate, endDate }) => !filter || (endDate >= filter.date.startDate && startDate < filter.date.endDate),
    );
    return samples.slice(0, limit || undefined);
  },
};

const granted = () => (phoneHealth.allows ? phoneHealth.requested : []);

const mockHealthConnect = {
  SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_AVAILABLE: 3 },
  getSdkStatus: async () => (phoneHealth.available ? 3 : 1),
  initialize: async () => phoneHealth.available || Promise.reject(new Error('Service not available')),
  getGrantedPermissions: async () => granted(),
  openHealthConnectSettings: jest.fn(),
  async requestPermission(requested) {
    if (requested.some(({ accessType }) => accessType !== 'read')) throw new Error('The app may only read.');
    Object.assign(phoneHealth, { asked: true, requested });
    return granted();
  },
  async readRecords(type, { timeRangeFilter: { startTime, endTime }, pageToken = '0' }) {
    if (!granted().some(({ recordType }) => recordType === type)) throw new Error('SecurityException');
    const records = stored(type).filter(({ time }) => time >= startTime && time < endTime);
    const next = Number(pageToken) + PAGE_SIZE;
    return { records: records.slice(Number(pageToken), next), pageToken: next < records.length ? String(next) : null };
  },
};

jest.mock('@kingstinct/react-native-healthkit', () => mockHealthKit);
jest.mock('react-native-health-connect', () => mockHealthConnect);
