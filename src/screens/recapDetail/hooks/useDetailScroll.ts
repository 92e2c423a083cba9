import { useRef, useState } from 'react'
import type { ComponentRef, RefObject } from 'react'
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
  View,
} from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

import { PLAYBACK_BAR_HEIGHT } from '@/features/recaps/components/PlaybackBar'

const TITLE_HEIGHT = 32
/** The pinned chips appear as the last row of highlights scrolls under them. */
const PINNED_ROW_HEIGHT = 56
/** Where a marked line ends up, measured from the top: below the chips and a few lines of context. */
const MARK_OFFSET = 220

export type ViewHandle = ComponentRef<typeof View>

interface DetailScroll {
  scrollViewRef: RefObject<ComponentRef<typeof ScrollView> | null>
  contentRef: RefObject<ViewHandle | null>
  isPastTitle: boolean
  isPastPlayer: boolean
  isPastHighlights: boolean
  handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void
  /** For the view that spans from the content's top to the player's bottom. */
  handlePlayerLayout(event: LayoutChangeEvent): void
  /** For the view that spans from the content's top to the highlights' bottom. */
  handleHighlightsLayout(event: LayoutChangeEvent): void
  scrollToBottomOf(view: ViewHandle): void
}

/** Tracks which parts have scrolled out of view. It re-renders only when one of them crosses. */
export function useDetailScroll(): DetailScroll {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null)
  const contentRef = useRef<ViewHandle>(null)
  const playerBottom = useRef(Infinity)
  const highlightsBottom = useRef(Infinity)
  const isMotionReduced = useReducedMotion()
  const [isPastTitle, setIsPastTitle] = useState(false)
  const [isPastPlayer, setIsPastPlayer] = useState(false)
  const [isPastHighlights, setIsPastHighlights] = useState(false)

  return {
    scrollViewRef,
    contentRef,
    isPastTitle,
    isPastPlayer,
    isPastHighlights,
    handleScroll({ nativeEvent: { contentOffset } }) {
      setIsPastTitle(contentOffset.y > TITLE_HEIGHT)
      setIsPastPlayer(
        contentOffset.y > playerBottom.current - PLAYBACK_BAR_HEIGHT / 2
      )
      setIsPastHighlights(
        contentOffset.y > highlightsBottom.current - PINNED_ROW_HEIGHT
      )
    },
    handlePlayerLayout({ nativeEvent }) {
      playerBottom.current = nativeEvent.layout.height
    },
    handleHighlightsLayout({ nativeEvent }) {
      highlightsBottom.current = nativeEvent.layout.height
    },
    scrollToBottomOf(view) {
      if (!contentRef.current) return
      view.measureLayout(contentRef.current, (_left, top, _width, height) =>
        scrollViewRef.current?.scrollTo({
          y: top + height - MARK_OFFSET,
          animated: !isMotionReduced,
        })
      )
    },
  }
}
