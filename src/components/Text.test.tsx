import { render, screen } from '@testing-library/react-native'
import { expect, it } from 'vitest'

import { Span, Text } from './Text'

it('sets the weight apart from the family, so that fallback fonts follow it', async () => {
  await render(<Text weight="bold">速记</Text>)

  expect(screen.getByText('速记')).toHaveStyle({
    fontFamily: 'Inter',
    fontWeight: '700',
  })
})

it.each([
  ['Recaps', 38],
  ['रीकैप', 48],
  ['บันทึก', 48],
])('gives the title %s a line height of %d', async (title, expected) => {
  await render(<Text variant="display">{title}</Text>)

  expect(screen.getByText(title)).toHaveStyle({ lineHeight: expected })
})

it('raises the line height for a tall script inside a span', async () => {
  await render(
    <Text>
      MOQ <Span>कैरेट</Span>
    </Text>
  )

  expect(screen.getByText('MOQ कैरेट')).toHaveStyle({ lineHeight: 24 })
})
