import type { FormikProps } from 'formik'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { BottomSheet, Button, useConfirmDeletion } from '@/components'
import { spacing } from '@/theme'

interface ItemDeletion {
  title: string
  itemLabel: string
  onConfirm(): void
}

interface ItemSheetProps {
  title: string
  form: Pick<FormikProps<object>, 'dirty' | 'isSubmitting' | 'submitForm'>
  /** Null for an item that is not saved yet. */
  deletion: ItemDeletion | null
  onClose(): void
  children: ReactNode
}

/** The sheet of a highlight or an action item: its fields above Delete and Save. */
export function ItemSheet({
  form,
  deletion,
  ...props
}: ItemSheetProps): ReactElement {
  const { t } = useTranslation(['common', 'recapDetail'])
  const confirmDeletion = useConfirmDeletion()

  async function requestDeletion({
    title,
    itemLabel,
    onConfirm,
  }: ItemDeletion) {
    const message = t('recapDetail:itemDeletionMessage', { label: itemLabel })
    if (await confirmDeletion(title, message)) onConfirm()
  }

  const footer = (
    <View style={styles.actions}>
      {deletion && (
        <Button
          variant="destructiveTint"
          icon="trash-2"
          label={t('delete')}
          onPress={() => requestDeletion(deletion)}
          style={styles.button}
        />
      )}
      <Button
        label={t('save')}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
        style={styles.button}
      />
    </View>
  )
  return (
    <BottomSheet {...props} hasUnsavedChanges={form.dirty} footer={footer} />
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1, minWidth: '48%' },
})
