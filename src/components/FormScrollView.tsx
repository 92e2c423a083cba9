import { useRef } from 'react'
import type { ComponentRef, ReactElement, RefObject } from 'react'
import { ScrollView } from 'react-native'
import type { HostInstance, ScrollViewProps } from 'react-native'

export type ScrollViewHandle = ComponentRef<typeof ScrollView>

/** Leaves room for the field's error or hint. */
const MARGIN_BELOW_FIELD = 32

interface FormScrollViewProps extends Omit<
  ScrollViewProps,
  'onBlur' | 'onFocus' | 'onLayout' | 'onScroll'
> {
  ref?: RefObject<ScrollViewHandle | null>
}

/** Keeps the focused input in view when the keyboard shrinks it, which iOS does not do. */
export function FormScrollView({
  ref,
  ...props
}: FormScrollViewProps): ReactElement {
  const ownRef = useRef<ScrollViewHandle>(null)
  const scrollViewRef = ref ?? ownRef
  const focusedInputRef = useRef<HostInstance>(null)
  const scrollOffset = useRef(0)

  function revealFocusedInput(viewportHeight: number) {
    const scrollView = scrollViewRef.current
    const content = scrollView?.getInnerViewRef()
    if (!scrollView || !content) return
    focusedInputRef.current?.measureLayout(
      content,
      (_left, top, _width, height) => {
        const bottom = top + height + MARGIN_BELOW_FIELD
        const minOffset = Math.min(top, bottom - viewportHeight)
        if (minOffset > scrollOffset.current) {
          scrollView.scrollTo({ y: minOffset })
        }
      }
    )
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...props}
      ref={scrollViewRef}
      onFocus={({ target }) => {
        focusedInputRef.current = target as HostInstance
      }}
      onBlur={() => {
        focusedInputRef.current = null
      }}
      onLayout={({ nativeEvent }) =>
        revealFocusedInput(nativeEvent.layout.height)
      }
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y
      }}
    />
  )
}
