import {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { NetworkService } from '@/lib/services';

import { nodeAxios } from '../nodeAxios';

/** Decides one request's fate; `forwardRequest` sends it to the real server. */
export type Interceptor = (
  request: InternalAxiosRequestConfig,
  forwardRequest: () => Promise<AxiosResponse>,
) => Promise<AxiosResponse>;

export function createNetworkError(request: InternalAxiosRequestConfig) {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
}

/** Answers as an HTTP server would, without reaching the real one. */
export async function respondWith(
  request: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
) {
  const response = { status, statusText: '', data, headers: {}, config: request };
  if (status >= 400)
    throw new AxiosError(`HTTP ${status}`, undefined, request, undefined, response);
  return response;
}

/** Real HTTP to the test server, with a switch for the connection and a hook for faults. */
export function createFakeNetwork() {
  const httpAdapter = nodeAxios.getAdapter('http');
  const listeners = new Set<(isConnected: boolean) => void>();
  const network = {
    isOnline: true,
    interceptor: null as Interceptor | null,
    /** Each request that left the phone, as "METHOD /path". */
    requests: [] as string[],
    /** Sends the OS's connectivity event without changing what requests do. */
    emitEvent: (isConnected: boolean) => listeners.forEach((listener) => listener(isConnected)),
    setOnline(isOnline: boolean) {
      network.isOnline = isOnline;
      network.emitEvent(isOnline);
    },
  };
  const adapter: AxiosAdapter = async (request) => {
    if (!network.isOnline) throw createNetworkError(request);
    network.requests.push(`${request.method?.toUpperCase()} ${request.url}`);
    const forwardRequest = () => httpAdapter({ ...request, proxy: false });
    return network.interceptor ? network.interceptor(request, forwardRequest) : forwardRequest();
  };
  const service: NetworkService = {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return { network, adapter, service };
}
