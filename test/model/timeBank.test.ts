import { checkTimeBank } from './checkTimeBank';

const TIMEOUT_MS = 24 * 3_600_000;

// A generator that stopped reaching these would pass without proving anything about them.
const REQUIRED_COVERAGE = [
  ...[
    'commit',
    'select',
    'startMonitor',
    'clearShield',
    'stopMonitor',
    'drainSpendEntries',
  ].flatMap((call) => [`crash at ${call}`, `failure at ${call}`]),
  ...['zero', 'manual', 'expired_day', 'interrupted'].map((reason) => `session ${reason}`),
  'device event between calls',
  'late report',
  'entry cap_trim',
  'entry challenge_bonus',
  'enrollment failed',
  'run abandoned',
];

it(
  'keeps the bank and the shield consistent through random actions, faults and crashes',
  async () => {
    const coverage = await checkTimeBank();

    expect([...coverage.keys()]).toEqual(expect.arrayContaining(REQUIRED_COVERAGE));
  },
  // `MODEL_RUN_COUNT` decides the duration.
  TIMEOUT_MS,
);
