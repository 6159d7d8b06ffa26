import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';

import type { components } from './schema.generated';
import type { Entitlement, Receipt } from '../lib/domain';
import type { ApiSettings } from '../services/Services';

const REQUEST_TIMEOUT_MS = 8000;
// Other statuses, such as a proxy's 403 or 404, say nothing about the receipt.
const RECEIPT_REJECTION_STATUSES = [400, 413, 422];

export type ServerEntitlement = Omit<Entitlement, 'checkedAt'>;

export interface EntitlementApi {
  fetchEntitlement(signal: AbortSignal): Promise<ServerEntitlement>;
  verifyReceipt(receipt: Receipt, signal?: AbortSignal): Promise<ServerEntitlement>;
}

// A captive portal answers 200 with a web page, which must not replace the cached entitlement.
const entitlementSchema: z.ZodType<components['schemas']['Entitlement']> = z.object({
  premium: z.boolean(),
  productId: z.string().nullable(),
  expiresAt: z.iso.datetime({ offset: true }).nullable(),
});

export function createEntitlementApi(settings: ApiSettings): EntitlementApi {
  const client = create({ adapter: settings.adapter, timeout: REQUEST_TIMEOUT_MS });

  async function requestEntitlement(config: AxiosRequestConfig): Promise<ServerEntitlement> {
    if (!settings.baseUrl) throw new Error('baseUrl is null; set UPFRONT_API_URL at build time');

    const response = await client.request<unknown>({
      ...config,
      baseURL: settings.baseUrl,
      headers: { Authorization: `Bearer ${await settings.getInstallationToken()}` },
    });
    const { premium, productId, expiresAt } = entitlementSchema.parse(response.data);
    return { premium, productId, expiresAt: expiresAt === null ? null : Date.parse(expiresAt) };
  }

  return {
    fetchEntitlement: (signal) =>
      requestEntitlement({ method: 'get', url: '/entitlement', signal }),
    verifyReceipt({ store, receipt }, signal) {
      const data: components['schemas']['Receipt'] = { store, receipt };
      return requestEntitlement({ method: 'post', url: '/entitlement/verify', data, signal });
    },
  };
}

/** True when resubmitting the same receipt cannot succeed. */
export function isDefiniteRejection(error: unknown): boolean {
  const status = isAxiosError(error) ? error.response?.status : undefined;
  return status !== undefined && RECEIPT_REJECTION_STATUSES.includes(status);
}
