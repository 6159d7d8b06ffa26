import { requireOptionalNativeModule } from 'expo';
import { z } from 'zod';

import { type Blocker, BlockerError, type BlockerErrorCode } from '../Blocker';
import {
  authorizationStatusSchema,
  capabilitiesSchema,
  monitorReportsSchema,
  permissionsSchema,
  pickerResultSchema,
} from './nativeBlockerSchemas';
import { unavailableBlocker } from './unavailableBlocker';

type FunctionName = Exclude<keyof Blocker, 'capabilities' | 'addChangeListener'>;

/** Results are `unknown` because no compiler checks Swift or Kotlin against these types. */
type NativeFunctions = {
  [Name in FunctionName]: (...args: Parameters<Blocker[Name]>) => Promise<unknown>;
};

interface NativeBlockerModule extends NativeFunctions {
  capabilities: unknown;
  addListener(eventName: 'onChange', listener: () => void): { remove(): void };
}

const ERROR_CODES: Partial<Record<string, BlockerErrorCode>> = {
  ERR_BLOCKER_UNAVAILABLE: 'unavailable',
  ERR_BLOCKER_NOT_AUTHORIZED: 'notAuthorized',
  ERR_BLOCKER_INVALID_ARGUMENT: 'invalidArgument',
  ERR_BLOCKER_NO_OPEN_MONITOR: 'noOpenMonitor',
};

const codedErrorSchema = z.object({ code: z.string() });
const ignoredResultSchema = z.unknown().transform((): void => undefined);

function convertError(functionName: FunctionName, cause: unknown): BlockerError {
  const nativeCode = codedErrorSchema.safeParse(cause).data?.code ?? '';
  const detail = cause instanceof Error ? cause.message : String(cause);
  const code = ERROR_CODES[nativeCode] ?? 'failed';
  return new BlockerError(code, `${functionName} failed: ${detail}`, { cause });
}

function parseResult<Result>(source: string, schema: z.ZodType<Result>, value: unknown): Result {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const message = `${source} returned a malformed value:\n${z.prettifyError(result.error)}`;
  throw new BlockerError('malformedResponse', message, { cause: result.error });
}

export function createDeviceBlocker(): Blocker {
  const nativeModule = requireOptionalNativeModule<NativeBlockerModule>('UpfrontBlocker');
  if (!nativeModule) return unavailableBlocker;
  const functions: NativeFunctions = nativeModule;

  const wrapFunction =
    <Name extends FunctionName, Result>(name: Name, schema: z.ZodType<Result>) =>
    async (...args: Parameters<Blocker[Name]>): Promise<Result> => {
      let value: unknown;
      try {
        value = await functions[name](...args);
      } catch (error) {
        throw convertError(name, error);
      }
      return parseResult(name, schema, value);
    };

  return {
    capabilities: parseResult('capabilities', capabilitiesSchema, nativeModule.capabilities),
    requestAuthorization: wrapFunction('requestAuthorization', authorizationStatusSchema),
    getAuthorizationStatus: wrapFunction('getAuthorizationStatus', authorizationStatusSchema),
    getMissingPermissions: wrapFunction('getMissingPermissions', permissionsSchema),
    presentPicker: wrapFunction('presentPicker', pickerResultSchema),
    applyShield: wrapFunction('applyShield', ignoredResultSchema),
    clearShield: wrapFunction('clearShield', ignoredResultSchema),
    startMonitor: wrapFunction('startMonitor', ignoredResultSchema),
    stopMonitor: wrapFunction('stopMonitor', ignoredResultSchema),
    drainSpendEntries: wrapFunction('drainSpendEntries', monitorReportsSchema),
    acknowledgeClosedMonitors: wrapFunction('acknowledgeClosedMonitors', ignoredResultSchema),
    updateDisplayState: wrapFunction('updateDisplayState', ignoredResultSchema),
    disableBlocking: wrapFunction('disableBlocking', ignoredResultSchema),
    addChangeListener: (listener) => nativeModule.addListener('onChange', () => listener()),
  };
}
