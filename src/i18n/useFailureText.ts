import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { zError } from '@/api/generated/zod.gen'
import { toRequestError } from '@/api/requestError'

import { resources } from './resources'
import { useFormatters } from './LocaleProvider'

const ENGLISH_ERRORS = resources.en.common.errors

function isTranslatedCode(code: string): code is keyof typeof ENGLISH_ERRORS {
  return Object.keys(ENGLISH_ERRORS).includes(code)
}

/** Only API failures carry a `message` that is written for users. */
function parseFailure(failure: unknown) {
  if (failure instanceof Error) return toRequestError(failure)
  return zError.safeParse(failure).data ?? toRequestError(failure)
}

/** Returns a function that describes a thrown error or a stored `FailureReason` to the user. */
export function useFailureText(): (failure: unknown) => string {
  const { t } = useTranslation()
  const { formatTime } = useFormatters()
  return useCallback(
    (failure) => {
      const { code, message, retryAt } = parseFailure(failure)
      if (code === 'too_many_attempts' && retryAt)
        return t('retryAfter', { time: formatTime(retryAt) })
      return isTranslatedCode(code) ? t(`errors.${code}`) : message
    },
    [t, formatTime]
  )
}
