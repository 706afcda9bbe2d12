import { ApiError, type ApiFailure } from './ApiError';
import { createClient, type Client } from './generated/client';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The options that every generated operation needs; spread them into it. */
interface RequestOptions {
  client: Client;
  signal: AbortSignal;
  fetch: typeof fetch;
  throwOnError: true;
}

export type Operation<Data> = (
  options: RequestOptions,
) => Promise<{ data: Data; response: Response }>;

function classifyStatus(status: number): ApiFailure {
  if (status === 404) {
    return 'notFound';
  }
  const isClientError = status >= 400 && status < 500 && status !== 429;
  return isClientError ? 'refused' : 'server';
}

/** The generated client skips its schema check when the body is empty. */
function isBodyMissing(data: unknown, response: Response): boolean {
  return response.status !== 204 && Object.keys(data ?? {}).length === 0;
}

/** Adds a timeout and one error type to the generated operations. */
export class ApiClient {
  private readonly client: Client;

  constructor(
    baseUrl: string,
    private readonly sendRequest: typeof fetch,
    private readonly reportReachability: (isReachable: boolean) => void,
  ) {
    // With the default `parseAs`, a captive portal's HTML would pass as data.
    this.client = createClient({ baseUrl, parseAs: 'json' });
  }

  /** Resolves to the validated response body, or rejects with an `ApiError`. */
  async request<Data>(
    operation: Operation<Data>,
    cancelSignal?: AbortSignal,
  ): Promise<Data> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timeoutId = setTimeout(abort, REQUEST_TIMEOUT_MS);
    cancelSignal?.addEventListener('abort', abort);

    // The generated client throws the body of a failed reply, not its status.
    let status: number | null = null;
    const { sendRequest } = this;
    const fetchAndRecordStatus: typeof fetch = async (request) => {
      const response = await sendRequest(request);
      status = response.status;
      this.reportReachability(true);
      return response;
    };

    try {
      const { data, response } = await operation({
        client: this.client,
        signal: controller.signal,
        fetch: fetchAndRecordStatus,
        throwOnError: true,
      });
      if (isBodyMissing(data, response)) {
        throw new ApiError('server');
      }
      return data;
    } catch {
      if (cancelSignal?.aborted) {
        throw new ApiError('cancelled');
      }
      if (status === null) {
        this.reportReachability(false);
        throw new ApiError('offline');
      }
      throw new ApiError(classifyStatus(status));
    } finally {
      clearTimeout(timeoutId);
      cancelSignal?.removeEventListener('abort', abort);
    }
  }
}
