export interface CacheValidators {
  etag?: string;
  lastModified?: string;
}

export interface ProviderRequest {
  url: string;
  signal: AbortSignal;
  /** Limit for the decompressed body. */
  maxByteCount: number;
  /** Makes the request conditional. */
  validators?: CacheValidators;
  /** Makes the request a POST. */
  formFields?: Record<string, string>;
}

export interface ProviderResponse {
  isNotModified: boolean;
  body: AsyncIterable<Uint8Array>;
  validators: CacheValidators;
}

export interface ProviderClient {
  /** Rejects unless the status is 200, or 304 for a conditional request. */
  sendRequest(request: ProviderRequest): Promise<ProviderResponse>;
}

export const MEBIBYTE = 1024 * 1024;
const USER_AGENT = 'Farol/1.0 (independent public safety app for Portugal)';

async function* limitBody(
  response: Response,
  { url, maxByteCount }: ProviderRequest,
): AsyncIterable<Uint8Array> {
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.byteLength;
    if (byteCount > maxByteCount) {
      throw new RangeError(
        `body of ${url} exceeds maxByteCount ${maxByteCount}`,
      );
    }
    yield chunk;
  }
}

/** With `mirrorUrl`, `https://<host>/<path>` is read from `<mirrorUrl>/<host>/<path>`. */
export function createProviderClient(
  mirrorUrl: string | undefined,
): ProviderClient {
  return {
    async sendRequest(request) {
      const {
        url,
        validators: { etag, lastModified } = {},
        formFields,
      } = request;
      const { host, pathname, search } = new URL(url);
      const response = await fetch(
        mirrorUrl ? `${mirrorUrl}/${host}${pathname}${search}` : url,
        {
          method: formFields ? 'POST' : 'GET',
          body: formFields && new URLSearchParams(formFields),
          headers: {
            'user-agent': USER_AGENT,
            ...(etag && { 'if-none-match': etag }),
            ...(lastModified && { 'if-modified-since': lastModified }),
          },
          signal: request.signal,
        },
      );
      const isNotModified =
        response.status === 304 && Boolean(etag || lastModified);
      if (response.status !== 200 && !isNotModified) {
        await response.body?.cancel();
        throw new Error(`${url} responded with status ${response.status}`);
      }
      return {
        isNotModified,
        body: limitBody(response, request),
        validators: {
          etag: response.headers.get('etag') ?? undefined,
          lastModified: response.headers.get('last-modified') ?? undefined,
        },
      };
    },
  };
}
