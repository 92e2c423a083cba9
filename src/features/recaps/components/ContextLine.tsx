import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import type { StyleProp, ViewStyle } from 'react-native'

import { MarkedText, Text } from '@/components'
import type { TextRange } from '@/components'

interface ContextLineProps {
  /** An event or a booth. */
  location: string | null
  markedRanges?: readonly TextRange[]
  /** A date or a time. */
  time: string
  style?: StyleProp<ViewStyle>
}

/** Says where and when on one line. A long `location` is truncated, and `time` never is. */
export function ContextLine({
  location,
  markedRanges = [],
  time,
  style,
}: ContextLineProps): ReactElement {
  return (
    <View style={[styles.line, style]}>
      {location !== null && (
        <MarkedText
          variant="callout"
          tone="muted"
          numberOfLines={1}
          text={location}
          ranges={markedRanges}
          style={styles.location}
        />
      )}
      <Text
        variant="callout"
        tone="muted"
        numberOfLines={1}
        style={styles.time}
      >
        {location === null ? time : `\u00a0· ${time}`}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  location: { flexShrink: 1 },
  time: { flexShrink: 0 },
})
