import { startOfTomorrow } from 'date-fns'
import { useEffect, useState } from 'react'

import { formatDayKey } from '@/i18n/formatters'
import { useDevice } from '@/services/hooks'

/** Returns today's `dayKey`, and renders again at midnight or after a change of time zone. */
export function useTodayKey(): string {
  const { lifecycle } = useDevice()
  const [todayKey, setTodayKey] = useState(() => formatDayKey(new Date()))

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>
    function updateTodayKey() {
      clearTimeout(timer)
      setTodayKey(formatDayKey(new Date()))
      timer = setTimeout(
        updateTodayKey,
        startOfTomorrow().getTime() - Date.now()
      )
    }
    updateTodayKey()
    // Timers are suspended in the background.
    const unsubscribe = lifecycle.subscribeToForeground(updateTodayKey)
    return () => {
      clearTimeout(timer)
      unsubscribe()
    }
  }, [lifecycle])

  return todayKey
}
