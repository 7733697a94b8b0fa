import {
  type Endpoint,
  type FileReply,
  Refusal,
  errorTexts,
  toHttpRequest,
} from '@fleet/contracts';
import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

export const unreachable = (): Refusal =>
  new Refusal({ status: 503, code: 'unreachable', message: errorTexts.unreachable.en });

export interface SendOptions {
  accessToken?: string;
  asFile?: boolean;
  signal?: AbortSignal;
}

const callTimeoutMs = 30_000;
const fileTimeoutMs = 180_000;

function toFile({ data, headers }: AxiosResponse<ArrayBuffer>): FileReply {
  const disposition = String(headers['content-disposition'] ?? '');
  const encodedName = /filename\*=UTF-8''([^;]+)/.exec(disposition)?.[1];
  return {
    bytes: new Uint8Array(data),
    contentType: String(headers['content-type']),
    fileName: encodedName
      ? decodeURIComponent(encodedName)
      : /filename="(.+?)"/.exec(disposition)?.[1],
  };
}

/** Only our own error shape is a refusal. A proxy's page or a captive portal means no contact. */
function toRefusal({ data, headers }: AxiosResponse, asFile?: boolean): Refusal {
  if (!String(headers['content-type']).startsWith('application/json')) return unreachable();
  const body = asFile ? JSON.parse(new TextDecoder().decode(data)) : data;
  return typeof body?.code === 'string' ? new Refusal(body) : unreachable();
}

/** One HTTP exchange. It returns the result or throws a `Refusal`. */
export class Http {
  private readonly axios: AxiosInstance;

  constructor(serverUrl: string) {
    this.axios = axios.create({
      baseURL: `${serverUrl}/api`,
      withCredentials: true,
      validateStatus: null,
    });
  }

  async send(
    endpoint: Endpoint,
    input: object | undefined,
    { accessToken, asFile, signal }: SendOptions = {},
  ): Promise<unknown> {
    const request = toHttpRequest(endpoint, input);
    const response = await this.axios
      .request({
        ...request,
        signal,
        headers: { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` },
        responseType: asFile ? 'arraybuffer' : undefined,
        timeout: asFile || endpoint.upload ? fileTimeoutMs : callTimeoutMs,
      })
      .catch(() => Promise.reject(unreachable()));
    if (response.status >= 300) throw toRefusal(response, asFile);
    if (asFile) return toFile(response);
    if (String(response.headers['content-type']).startsWith('text/html')) throw unreachable();
    return response.data === '' ? null : response.data;
  }
}
