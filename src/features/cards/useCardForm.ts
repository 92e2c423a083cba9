import { useFormik } from 'formik'
import { useTranslation } from 'react-i18next'
import { shallow } from 'zustand/shallow'

import { isValidEmail } from '@/features/auth/email'
import {
  selectChangedFields,
  validateShortTexts,
} from '@/features/recaps/textFields'
import { useLocalWrite } from '@/features/recaps/useLocalWrite'
import { useAccount } from '@/services/hooks'
import type { CardView } from '@/services/records'

import { toCardDetails, toFormValues } from './cardFields'
import type { CardDetails, CardFormValues } from './cardFields'

export type CardFieldName = keyof CardFormValues
type Edits = Partial<CardFormValues>

export interface CardForm {
  values: CardFormValues
  /** `values` as a save would store them. */
  details: CardDetails
  hasChanges: boolean
  /** Changes with each save attempt. */
  submitCount: number
  /** Returns the field's error once the user has left the field or tried to save. */
  getError(name: CardFieldName): string | undefined
  setValue<Name extends CardFieldName>(
    name: Name,
    value: CardFormValues[Name]
  ): void
  markTouched(name: CardFieldName): void
  /** Writes the changed fields. Resolves false if a field is invalid or the write fails. */
  save(): Promise<boolean>
}

/**
 * Formik holds only the fields that the user has edited. The others follow `card`, so a reading
 * that finishes while the form is open fills them, and a save never sends them.
 */
export function useCardForm(card: CardView): CardForm {
  const { t } = useTranslation('recapDetail')
  const { database } = useAccount()
  const awaitWrite = useLocalWrite()
  const storedValues = toFormValues(card)

  const applyEdits = (edits: Edits) => ({ ...storedValues, ...edits })
  const selectChanges = (edits: Edits) =>
    selectChangedFields(
      toCardDetails(storedValues),
      toCardDetails(applyEdits(edits))
    )

  function validateEdits(edits: Edits) {
    const values = applyEdits(edits)
    const { phone, email } = toCardDetails(values)
    const errors = validateShortTexts(t, { ...values, phone: phone ?? '' })
    if ('email' in edits && email !== null && !isValidEmail(email)) {
      errors.email = t('errors.invalid_email', { ns: 'common' })
    }
    return errors
  }

  const form = useFormik<Edits>({
    initialValues: {},
    validate: validateEdits,
    onSubmit: async (edits, { resetForm }) => {
      const changes = selectChanges(edits)
      const isSaved =
        Object.keys(changes).length === 0 ||
        (await awaitWrite(database.updateCard(card.id, changes)))
      if (isSaved) resetForm()
      return isSaved
    },
  })

  const values = applyEdits(form.values)
  return {
    values,
    details: toCardDetails(values),
    hasChanges: Object.keys(selectChanges(form.values)).length > 0,
    submitCount: form.submitCount,
    getError: (name) =>
      form.touched[name] || form.submitCount > 0
        ? form.errors[name]
        : undefined,
    setValue(name, value) {
      // An undefined value removes the edit, so that the field follows the card again.
      const edit = shallow(value, storedValues[name]) ? undefined : value
      void form.setFieldValue(name, edit)
    },
    markTouched: (name) => void form.setFieldTouched(name, name in form.values),
    save: async () => (await form.submitForm()) === true,
  }
}
