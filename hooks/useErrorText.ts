import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RejectionCode } from '@domain/change';

import type { ApiSchemas } from '@/lib/api/types';
import { getErrorCode } from '@/lib/sync/errorCode';
import errorTexts from '@/locales/es/errors';

// Fails to compile when the server has a code that has no translation.
const TEXTS_BY_CODE = errorTexts satisfies Record<
  ApiSchemas['Error']['code'] | RejectionCode,
  string
>;

function isKnownCode(code: string): code is keyof typeof errorTexts {
  return code in TEXTS_BY_CODE;
}

interface ErrorText {
  /** For anything thrown by a request or a save. */
  describeError: (error: unknown) => string;
  describeErrorCode: (code: string) => string;
}

export function useErrorText(): ErrorText {
  const { t } = useTranslation('errors');
  return useMemo(() => {
    const describeErrorCode = (code: string): string =>
      t(isKnownCode(code) ? code : 'unexpected_error');
    return { describeErrorCode, describeError: (error) => describeErrorCode(getErrorCode(error)) };
  }, [t]);
}
