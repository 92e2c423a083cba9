import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import type { HostInstance } from 'react-native'
import { afterEach, expect, it, vi } from 'vitest'

import { FormScrollView } from './FormScrollView'
import type { ScrollViewHandle } from './FormScrollView'

const INPUT_HEIGHT = 56

/** Focuses an input at `inputTop` in the content, then shrinks the viewport to 300 pt. */
async function openKeyboard(inputTop: number) {
  const ref = createRef<ScrollViewHandle>()
  await render(<FormScrollView ref={ref} testID="form" />)
  const scrollView = ref.current!
  vi.mocked(scrollView.getInnerViewRef).mockReturnValue({} as HostInstance)
  const target: Pick<HostInstance, 'measureLayout'> = {
    measureLayout: (_content, onSuccess) =>
      onSuccess(0, inputTop, 320, INPUT_HEIGHT),
  }
  const form = screen.getByTestId('form')
  await fireEvent(form, 'focus', { target })
  await fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } })
  return scrollView
}

afterEach(() => vi.clearAllMocks())

it('scrolls to a focused input that the keyboard hides', async () => {
  const scrollView = await openKeyboard(500)

  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 288 })
})

it('keeps its offset when the focused input stays visible', async () => {
  const scrollView = await openKeyboard(100)

  expect(scrollView.scrollTo).not.toHaveBeenCalled()
})
