import { Mutex } from 'async-mutex';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';

import type { HttpSettings, Tokens, TokenStore } from '../services';
import { hasErrorCode } from './apiError';
import { requestPasswordChange, requestRefresh, type PasswordChange } from './authRequests';
import { parseResponse, sendRequest } from './transport';

/** Requests as one signed-in user. Every method rejects with ApiError. */
export interface ApiClient {
  /** Returns the unvalidated response; for files. */
  send(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>>;
  get<Body>(url: string, schema: z.ZodType<Body>, config?: AxiosRequestConfig): Promise<Body>;
  post<Body>(
    url: string,
    data: unknown,
    schema: z.ZodType<Body>,
    config?: AxiosRequestConfig,
  ): Promise<Body>;
  changePassword(passwords: PasswordChange): Promise<void>;
  /** Aborts requests in flight and refuses new ones, so that nothing runs as the next user. */
  close(): void;
}

interface ApiClientOptions {
  http: HttpSettings;
  tokens: Tokens;
  tokenStore: TokenStore;
  /** Called when a 401 survives a refresh. */
  onSessionExpired: () => void;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const { http, tokenStore, onSessionExpired } = options;
  const lifetime = new AbortController();
  const tokenMutex = new Mutex();
  let tokens = options.tokens;

  async function storeTokens(nextTokens: Tokens): Promise<void> {
    if (lifetime.signal.aborted) return;
    // Stored before use: presenting a refresh token invalidates its stored predecessor.
    await tokenStore.write(nextTokens);
    tokens = nextTokens;
  }

  async function sendWithToken(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const headers = { ...config.headers, Authorization: `Bearer ${tokens.accessToken}` };
    return sendRequest(http, { ...config, headers, signal: lifetime.signal });
  }

  async function reportExpiry<Result>(operation: Promise<Result>): Promise<Result> {
    try {
      return await operation;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token') && !lifetime.signal.aborted) onSessionExpired();
      throw error;
    }
  }

  async function sendWithRefresh(config: AxiosRequestConfig): Promise<AxiosResponse<unknown>> {
    const usedTokens = tokens;
    try {
      return await sendWithToken(config);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_token')) throw error;
    }
    await tokenMutex.runExclusive(async () => {
      if (tokens === usedTokens)
        await storeTokens(await requestRefresh(http, tokens, lifetime.signal));
    });
    return sendWithToken(config);
  }

  const send: ApiClient['send'] = (config) => reportExpiry(sendWithRefresh(config));

  return {
    send,
    get: async (url, schema, config) => parseResponse(schema, await send({ ...config, url })),
    post: async (url, data, schema, config) =>
      parseResponse(schema, await send({ ...config, method: 'post', url, data })),
    // Holds the mutex because the change revokes the tokens that a concurrent refresh would use.
    changePassword: (passwords) =>
      reportExpiry(
        tokenMutex.runExclusive(async () => {
          await storeTokens(await requestRefresh(http, tokens, lifetime.signal));
          await storeTokens(await requestPasswordChange(http, tokens, passwords));
        }),
      ),
    close: () => lifetime.abort(),
  };
}
