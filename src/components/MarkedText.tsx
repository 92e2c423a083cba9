import type { ReactElement } from 'react'

import { createThemedStyles } from '@/theme'

import { splitByRanges } from './splitByRanges'
import type { TextRange } from './splitByRanges'
import { Span, Text } from './Text'
import type { TextProps } from './Text'

interface MarkedTextProps extends Omit<TextProps, 'children'> {
  text: string
  ranges: readonly TextRange[]
}

export function MarkedText({
  text,
  ranges,
  ...props
}: MarkedTextProps): ReactElement {
  const styles = useStyles()
  return (
    <Text {...props}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isMarked ? (
          <Span
            key={index}
            testID="marked-text"
            tone="default"
            weight="semibold"
            style={styles.mark}
          >
            {segment.text}
          </Span>
        ) : (
          segment.text
        )
      )}
    </Text>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { backgroundColor: colors.accent.match },
}))
