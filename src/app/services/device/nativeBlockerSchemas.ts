import { z } from 'zod';

import { AUTHORIZATION_STATUSES, SESSION_END_REASONS, type Selection } from '../../lib/domain';
import type { BlockerCapabilities, BlockerPermission, MonitorReport } from '../Blocker';

/** Swift and Kotlin serialize a missing value either as null or as an absent key. */
function normalizeToNull<Value>(schema: z.ZodType<Value>): z.ZodType<Value | null> {
  return schema.nullish().transform((value) => value ?? null);
}

const identifierSchema = z.string().min(1);
const countSchema = z.int().nonnegative();
const timestampSchema = z.number().nonnegative().transform(Math.floor);

export const capabilitiesSchema: z.ZodType<BlockerCapabilities> = z.object({
  accessKind: z.enum(['screenTime', 'usageAccess']),
  supportsCategoriesAndDomains: z.boolean(),
  maxItemsPerKind: normalizeToNull(z.int().positive()),
  canTurnOffBlocking: z.boolean(),
});

export const authorizationStatusSchema = z.enum(AUTHORIZATION_STATUSES);

export const permissionsSchema: z.ZodType<BlockerPermission[]> = z.array(
  z.enum(['screenTime', 'usageAccess', 'overlay']),
);

export const pickerResultSchema: z.ZodType<Selection | null> = normalizeToNull(
  z.object({
    selectionData: z.string().min(1),
    appCount: countSchema,
    categoryCount: countSchema,
    webDomainCount: countSchema,
  }),
);

export const monitorReportsSchema: z.ZodType<MonitorReport[]> = z.array(
  z.object({
    monitorId: identifierSchema,
    sessionId: identifierSchema,
    entries: z.array(z.object({ minuteIndex: z.int().positive(), recordedAt: timestampSchema })),
    closure: normalizeToNull(
      z.object({
        reason: z.enum([...SESSION_END_REASONS, 'replaced']),
        closedAt: timestampSchema,
        notificationPosted: z.boolean(),
      }),
    ),
  }),
);
