import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Button, useConfirm } from '@/components'
import { spacing } from '@/theme'

interface ItemSheetActionsProps {
  isSaving: boolean
  onSave(): void
  /** Null for an item that is not saved yet. */
  deletion: { title: string; itemLabel: string; onConfirm(): void } | null
}

export function ItemSheetActions({
  isSaving,
  onSave,
  deletion,
}: ItemSheetActionsProps): ReactElement {
  const { t } = useTranslation()
  const confirm = useConfirm()

  async function requestDeletion() {
    if (!deletion) return
    const isConfirmed = await confirm({
      icon: 'trash-2',
      tone: 'danger',
      title: deletion.title,
      message: t('itemDeletionMessage', {
        ns: 'recapDetail',
        label: deletion.itemLabel,
      }),
      confirmLabel: t('delete'),
    })
    if (isConfirmed) deletion.onConfirm()
  }

  return (
    <View style={styles.actions}>
      {deletion && (
        <Button
          variant="destructiveTint"
          icon="trash-2"
          label={t('delete')}
          onPress={requestDeletion}
          style={styles.button}
        />
      )}
      <Button
        label={t('save')}
        isLoading={isSaving}
        onPress={onSave}
        style={styles.button}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '48%' },
})
