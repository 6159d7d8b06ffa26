import fc from 'fast-check';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

const MAX_STEP_COUNT = 24;
/** Above the number of calls in a step that launches the app and finishes a run. */
const MAX_CALL_INDEX = 100;
/** About the number of calls other than `select` in a typical action, and in the longest one. */
const EFFECT_COUNTS = { typical: 10, longest: 24 };

/** Santiago skips midnight, and Kiritimati and Pago Pago are 25 hours apart. */
const timeZone = fc.constantFrom(
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

function defineCase<const Kind extends string, Fields extends object = object>(
  weight: number,
  kind: Kind,
  fields = {} as { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
  return { weight, arbitrary: arbitrary as fc.Arbitrary<{ kind: Kind } & Fields> };
}

const deviceEvent = fc.oneof(
  defineCase(12, 'useBlockedApp', {
    minuteCount: fc.constantFrom(1, 1, 1, 2, 3, 10, 120),
    canDeviceNotify: fc.constantFrom(true, true, false),
  }),
  defineCase(2, 'passMidnight'),
  defineCase(1, 'passTime', { durationMs: fc.constantFrom(MINUTE_MS, 6 * HOUR_MS, 50 * HOUR_MS) }),
  defineCase(2, 'shiftClock', {
    offsetMs: fc.constantFrom(-4 * MINUTE_MS, -6 * MINUTE_MS, HOUR_MS, -25 * HOUR_MS, 25 * HOUR_MS),
  }),
  defineCase(1, 'revokeAuthorization'),
  defineCase(1, 'grantAuthorization'),
  defineCase(1, 'toggleNotificationPermission'),
);

const mission = {
  category: fc.constantFrom('movement', 'movement', 'reset', 'body'),
  rewardMinutes: fc.constantFrom(1, 2, 5, 13, 30),
};

const userAction = fc.oneof(
  defineCase(8, 'startAndFinishRun', mission),
  defineCase(1, 'completeChallenge', mission),
  defineCase(3, 'startRun', mission),
  defineCase(4, 'finishRun', { isTargetReached: fc.constantFrom(true, true, true, false) }),
  defineCase(1, 'cancelRun'),
  defineCase(4, 'joinChallenge', {
    challengeId: fc.constantFrom('any3In1', 'any3In1', 'movement3In2', 'movement5In3', 'reset4In2'),
  }),
  defineCase(10, 'unlock'),
  defineCase(2, 'lockAgain'),
  defineCase(3, 'saveSelection', { appCount: fc.constantFrom(2, 3) }),
  defineCase(1, 'clearSelection'),
  defineCase(2, 'setDailyCap', { minutes: fc.constantFrom(10, 35, 240) }),
  defineCase(1, 'reset'),
  defineCase(3, 'sync'),
);

const fault = fc.oneof(
  defineCase(3, 'crash'),
  defineCase(2, 'failCall'),
  defineCase(1, 'failCallAfterEffect'),
);

/** Happens at one of the step's database, Blocker or Notifier calls. */
const interruption = fc.record({
  // Most calls are reads, so counting only the others reaches the critical ones more often.
  position: fc.oneof(
    defineCase(1, 'anyCall', { index: fc.nat(MAX_CALL_INDEX) }),
    defineCase(2, 'exceptSelect', { index: fc.nat(EFFECT_COUNTS.typical) }),
    defineCase(1, 'exceptSelect', { index: fc.nat(EFFECT_COUNTS.longest) }),
  ),
  event: fc.oneof(fault, deviceEvent),
});

const step = fc.oneof(
  defineCase(12, 'act', {
    action: userAction,
    tapCount: fc.constantFrom(1, 1, 1, 1, 1, 2),
    /** The drain repeats every report, including those of acknowledged monitors. */
    repeatsReports: fc.constantFrom(false, false, true),
    interruptions: fc.oneof(
      fc.constant([]),
      fc.array(interruption, { minLength: 1, maxLength: 3 }),
    ),
    /** Without a sync, the next step meets whatever this one left unfinished. */
    isFollowedBySync: fc.boolean(),
  }),
  defineCase(6, 'deviceEvent', { event: deviceEvent, isFollowedBySync: fc.boolean() }),
  defineCase(1, 'changeTimeZone', { timeZone, isFollowedBySync: fc.boolean() }),
);

export const scenario = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  timeZone,
  // An ordinary day, 23:57 in New York, and the hours before two daylight saving changes.
  startTime: fc
    .constantFrom(
      '2027-01-11T19:05Z',
      '2027-01-12T04:57Z',
      '2027-11-07T03:00Z',
      '2027-09-05T03:50Z',
    )
    .map(Date.parse),
  /** Null is a fresh installation, whose first launch migrates the database. */
  openingBalance: fc.constantFrom(0, 1, 1, 2, 3, 5, 10, 60, 100, 118, 120, null),
  steps: fc.array(step, { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' }),
});

type ValueOf<Generator> = Generator extends fc.Arbitrary<infer Value> ? Value : never;

export type DeviceEvent = ValueOf<typeof deviceEvent>;
export type UserAction = ValueOf<typeof userAction>;
export type Interruption = ValueOf<typeof interruption>;
export type Step = ValueOf<typeof step>;
export type Scenario = ValueOf<typeof scenario>;
