import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { RefreshControl } from 'react-native'
import type { RefreshControlProps } from 'react-native'

import { useToast } from '@/components'
import { useFailureText } from '@/i18n'
import { useAccount } from '@/services/hooks'
import { useTheme } from '@/theme'

/** Returns a list's pull-to-refresh control, which synchronizes the account. */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme()
  const { sync } = useAccount()
  const showToast = useToast()
  const getFailureText = useFailureText()
  const refresh = useMutation({
    mutationFn: () => sync.synchronize(),
    onError: (error) => showToast(getFailureText(error), 'warning'),
  })
  return (
    <RefreshControl
      refreshing={refresh.isPending}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.fg.muted}
      colors={[colors.accent.fg]}
      progressBackgroundColor={colors.bg.raised}
    />
  )
}
