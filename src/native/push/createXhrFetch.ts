import { REQUEST_TIMEOUT_MS } from '../../api/ApiClient';

/**
 * Returns a `fetch` for bodiless requests that needs no JavaScript timer.
 * Android pauses those while the app is in the background, and React Native's
 * own `fetch` resolves in one.
 */
export function createXhrFetch(createXhr: () => XMLHttpRequest): typeof fetch {
  return (input, init) =>
    new Promise((resolve, reject) => {
      const { method, url, headers } = new Request(input, init);
      const xhr = createXhr();
      const rejectRequest = (): void =>
        reject(new TypeError('Network request failed'));
      xhr.open(method, url);
      headers.forEach((value: string, name: string) =>
        xhr.setRequestHeader(name, value),
      );
      // The native networking module enforces this timeout.
      xhr.timeout = REQUEST_TIMEOUT_MS;
      xhr.onload = () =>
        resolve(new Response(xhr.responseText || null, { status: xhr.status }));
      xhr.onerror = rejectRequest;
      xhr.ontimeout = rejectRequest;
      xhr.send();
    });
}
