import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ActionItem } from '@/api/generated'
import { Checkbox, Icon, Text, Touchable } from '@/components'
import { useAccount } from '@/services/hooks'
import { MIN_TARGET_SIZE, spacing } from '@/theme'

import { useDueLabel } from '../useDueLabel'
import { useLocalWrite } from '../useLocalWrite'

const ROW_HEIGHT = 52
const CHECKBOX_COLUMN_WIDTH = 36

interface ActionItemRowProps {
  item: ActionItem
  recapDayKey: string
  /** A second line, such as the vendor. */
  caption?: string
  /** Opens the item from its text. Without it the whole row is the checkbox. */
  onPress?(): void
}

export function ActionItemRow({
  item,
  recapDayKey,
  caption,
  onPress,
}: ActionItemRowProps): ReactElement {
  const { t } = useTranslation()
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const due = useDueLabel(item, recapDayKey)
  const dueTone = due?.isOverdue ? 'warning' : 'muted'
  const label = [item.text, caption, due?.text].filter(Boolean).join(', ')
  const checkboxProps = {
    label,
    isChecked: item.done,
    onChange: (done: boolean) =>
      void awaitWrite(database.updateActionItem(item.id, { done })),
  }

  const content = (
    <View style={styles.content}>
      <View style={styles.text}>
        <Text
          tone={item.done ? 'muted' : 'default'}
          style={item.done && styles.done}
        >
          {item.text}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {caption}
          </Text>
        )}
      </View>
      {due && (
        <View style={styles.due}>
          <Icon name="calendar" size={14} tone={dueTone} />
          <Text variant="caption" tone={dueTone} style={styles.text}>
            {due.text}
          </Text>
        </View>
      )}
    </View>
  )

  if (!onPress) {
    return (
      <Checkbox {...checkboxProps} style={styles.row}>
        {content}
      </Checkbox>
    )
  }
  return (
    <View style={styles.row}>
      <Checkbox {...checkboxProps} style={styles.checkbox} />
      <Touchable
        aria-label={`${t('edit')}: ${item.text}`}
        feedback="fade"
        onPress={onPress}
        style={styles.button}
      >
        {content}
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', minHeight: ROW_HEIGHT },
  // The touch target extends into the gutter, so the box stays aligned with the section's edge.
  checkbox: {
    marginLeft: CHECKBOX_COLUMN_WIDTH - MIN_TARGET_SIZE,
    paddingLeft: MIN_TARGET_SIZE - CHECKBOX_COLUMN_WIDTH,
  },
  button: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  // A due date that does not fit beside the text moves below it.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
    paddingVertical: 10,
  },
  text: { flexShrink: 1 },
  done: { textDecorationLine: 'line-through' },
  due: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
  },
})
