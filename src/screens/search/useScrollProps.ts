import type { ScrollViewProps } from 'react-native'

import { useBottomInset } from '@/components'
import { spacing } from '@/theme'

type ScrollProps = Pick<
  ScrollViewProps,
  'keyboardDismissMode' | 'keyboardShouldPersistTaps' | 'contentContainerStyle'
>

/** The props that all scrolling content below the search bar shares. */
export function useScrollProps(): ScrollProps {
  return {
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      flexGrow: 1,
      paddingHorizontal: spacing.gutter,
      paddingBottom: useBottomInset(),
    },
  }
}
