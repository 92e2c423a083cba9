import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query'

import { useToast } from '@/components'
import { useAccount } from '@/services/hooks'

import { deliverSummary } from './delivery'
import { useOutcomeText } from './useOutcomeText'
import type { OutcomeText } from './useOutcomeText'

interface SummarySender {
  /** Also true for a send that an earlier visit to the screen started. */
  isSending: boolean
  lastOutcome: OutcomeText | undefined
  /** Calls `onSent` only while the caller is still mounted with the same `dayKey`. */
  sendTo(recipient: string, onSent: () => void): void
}

/** Sends the summary of `dayKey`. The send and its toast outlive the calling component. */
export function useSendSummary(dayKey: string): SummarySender {
  const account = useAccount()
  const queryClient = useQueryClient()
  const showToast = useToast()
  const { describeOutcome, describeError } = useOutcomeText()
  const mutationKey = ['summary', dayKey]

  const { mutate, data } = useMutation({
    mutationKey,
    mutationFn: (recipient: string) =>
      deliverSummary(account, { dayKey, recipient }).then(
        (outcome) => describeOutcome(outcome, recipient),
        describeError
      ),
    onSuccess: ({ toast, kind }) => showToast(toast, kind),
  })

  return {
    isSending: useIsMutating({ mutationKey }) > 0,
    lastOutcome: data,
    sendTo(recipient, onSent) {
      // A second tap can arrive before `isSending` is rendered.
      if (queryClient.isMutating({ mutationKey }) > 0) return
      mutate(recipient, {
        onSuccess: ({ kind }) => kind === 'success' && onSent(),
      })
    },
  }
}
