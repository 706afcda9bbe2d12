import type { ApiClient } from './ApiClient';
import {
  followBeach,
  listAlerts,
  unfollowBeach,
  type Alert,
} from './generated';

function buildHeaders(pushId: string): { 'X-Push-Id': string } {
  return { 'X-Push-Id': pushId };
}

/** The requests that identify the device by its push ID. All are idempotent. */
export class FollowApi {
  constructor(private readonly api: ApiClient) {}

  async register(pushId: string, beachId: string): Promise<void> {
    const headers = buildHeaders(pushId);
    await this.api.request((options) =>
      followBeach({ ...options, headers, path: { beachId } }),
    );
  }

  async unregister(pushId: string, beachId: string): Promise<void> {
    const headers = buildHeaders(pushId);
    await this.api.request((options) =>
      unfollowBeach({ ...options, headers, path: { beachId } }),
    );
  }

  async listAlerts(pushId: string): Promise<Alert[]> {
    const headers = buildHeaders(pushId);
    const { alerts } = await this.api.request((options) =>
      listAlerts({ ...options, headers }),
    );
    return alerts;
  }
}
