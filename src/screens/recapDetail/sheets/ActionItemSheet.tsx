import { useFormik } from 'formik'
import { useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ActionItem } from '@/api/generated'
import { TextField } from '@/components'
import type { InputHandle } from '@/components'
import { resolveDueDayKey } from '@/features/recaps/dueDate'
import {
  normalizeShortText,
  selectChangedFields,
  validateShortTexts,
} from '@/features/recaps/textFields'
import { useFormatters } from '@/i18n'
import { useAccount } from '@/services/hooks'
import type { RecapView } from '@/services/records'

import { useCloseAfterWrite } from '../hooks/useCloseAfterWrite'
import { ItemSheet } from './ItemSheet'

interface ActionItemSheetProps {
  recap: RecapView
  /** Null adds an item. */
  item: ActionItem | null
  onClose(): void
}

export function ActionItemSheet({
  recap,
  item,
  onClose,
}: ActionItemSheetProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { formatDay } = useFormatters()
  const { database } = useAccount()
  const closeAfter = useCloseAfterWrite(onClose)
  const dueHintRef = useRef<InputHandle>(null)

  const form = useFormik({
    initialValues: { text: item?.text ?? '', dueHint: item?.dueHint ?? '' },
    validate: (values) =>
      normalizeShortText(values.text)
        ? validateShortTexts(t, values)
        : { text: t('validation.actionRequired') },
    onSubmit: (values) => {
      const fields = {
        text: normalizeShortText(values.text) ?? '',
        dueHint: normalizeShortText(values.dueHint),
      }
      return closeAfter(() =>
        item
          ? database.updateActionItem(
              item.id,
              selectChangedFields(item, fields)
            )
          : database.createActionItem(recap.id, { ...fields, done: false })
      )
    },
  })
  const errors = form.submitCount > 0 ? form.errors : {}

  function describeDueHint() {
    const dueHint = normalizeShortText(form.values.dueHint)
    if (dueHint === null) return undefined
    const dueDayKey = resolveDueDayKey(dueHint, recap.dayKey)
    return dueDayKey
      ? t('actionItems.dueDate', { date: formatDay(dueDayKey) })
      : t('actionItems.dueUnresolved')
  }

  return (
    <ItemSheet
      title={t(item ? 'actionItems.edit' : 'actionItems.add')}
      form={form}
      onClose={onClose}
      deletion={
        item && {
          title: t('actionItems.deleteTitle'),
          itemLabel: item.text,
          onConfirm: () => closeAfter(() => database.deleteActionItem(item.id)),
        }
      }
    >
      <TextField
        label={t('actionItems.text')}
        autoFocus={!item}
        value={form.values.text}
        error={errors.text}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.handleChange('text')}
        onSubmitEditing={() => dueHintRef.current?.focus()}
      />
      <TextField
        ref={dueHintRef}
        label={t('actionItems.due')}
        placeholder={t('actionItems.duePlaceholder')}
        value={form.values.dueHint}
        error={errors.dueHint}
        hint={describeDueHint()}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={form.handleChange('dueHint')}
        onSubmitEditing={form.submitForm}
      />
    </ItemSheet>
  )
}
