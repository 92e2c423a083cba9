import { useEffect, useRef, useState } from 'react'
import type { ComponentRef, Ref } from 'react'
import type { LayoutChangeEvent, ScrollView } from 'react-native'

type ScrollHandle = ComponentRef<typeof ScrollView>

interface FieldVisibility {
  scrollProps: {
    ref: Ref<ScrollHandle>
    onLayout(event: LayoutChangeEvent): void
  }
  fieldProps: { onFocus(): void; onBlur(): void }
  /** For the field's container, which must be a direct child of the scroll view. */
  handleFieldLayout(event: LayoutChangeEvent): void
}

/** Scrolls a field into view while it has focus or an error, also when the keyboard opens. */
export function useFieldVisibility(hasError: boolean): FieldVisibility {
  const scrollRef = useRef<ScrollHandle>(null)
  const [viewportHeight, setViewportHeight] = useState(0)
  const [fieldBottom, setFieldBottom] = useState(0)
  const [isFocused, setIsFocused] = useState(false)

  useEffect(() => {
    if (!isFocused && !hasError) return
    scrollRef.current?.scrollTo({
      y: Math.max(0, fieldBottom - viewportHeight),
      animated: false,
    })
  }, [isFocused, hasError, fieldBottom, viewportHeight])

  return {
    scrollProps: {
      ref: scrollRef,
      onLayout: ({ nativeEvent }) =>
        setViewportHeight(nativeEvent.layout.height),
    },
    fieldProps: {
      onFocus: () => setIsFocused(true),
      onBlur: () => setIsFocused(false),
    },
    handleFieldLayout: ({ nativeEvent: { layout } }) =>
      setFieldBottom(layout.y + layout.height),
  }
}
