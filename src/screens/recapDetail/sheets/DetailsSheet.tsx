import { useFormik } from 'formik'
import { useRef, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { BottomSheet, Button, FieldMessage, TextField } from '@/components'
import type { InputHandle } from '@/components'
import { LanguagePickerSheet } from '@/features/languages/LanguagePickerSheet'
import { useLanguageName } from '@/features/languages/useLanguageName'
import {
  normalizeShortText,
  selectChangedFields,
  validateShortTexts,
} from '@/features/recaps/textFields'
import { useSaveRecap } from '@/features/recaps/useSaveRecap'
import type { RecapView } from '@/services/records'

import { SelectField } from './SelectField'

export type DetailsField = 'vendorName' | 'event' | 'booth'

interface DetailsSheetProps {
  recap: RecapView
  focusedField: DetailsField
  onClose(): void
}

export function DetailsSheet({
  recap,
  focusedField,
  onClose,
}: DetailsSheetProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const saveRecap = useSaveRecap(recap)
  const eventRef = useRef<InputHandle>(null)
  const boothRef = useRef<InputHandle>(null)
  const [isPickingLanguage, setIsPickingLanguage] = useState(false)
  // Extraction can fill in the vendor while the sheet is open; an untouched field must not erase it.
  const [initial] = useState(recap)

  const form = useFormik({
    initialValues: {
      vendorName: initial.vendorName ?? '',
      event: initial.event ?? '',
      booth: initial.booth ?? '',
      language: initial.language,
    },
    validate: (values) => validateShortTexts(t, values),
    onSubmit: async (values) => {
      const fields = selectChangedFields(initial, {
        vendorName: normalizeShortText(values.vendorName),
        event: normalizeShortText(values.event),
        booth: normalizeShortText(values.booth),
        language: values.language,
      })
      if (await saveRecap(fields)) onClose()
    },
  })
  const language = useLanguageName(form.values.language)

  const getFieldProps = (name: DetailsField) => ({
    label: t(`details.${name}`),
    value: form.values[name],
    error: form.errors[name],
    autoFocus: name === focusedField,
    autoCorrect: false,
    onChangeText: form.handleChange(name),
  })

  return (
    <>
      <BottomSheet
        title={t('details.edit')}
        hasUnsavedChanges={form.dirty}
        onClose={onClose}
        footer={
          <Button
            label={t('save', { ns: 'common' })}
            isLoading={form.isSubmitting}
            onPress={form.submitForm}
          />
        }
      >
        <TextField
          {...getFieldProps('vendorName')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => eventRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('event')}
          ref={eventRef}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => boothRef.current?.focus()}
        />
        <TextField
          {...getFieldProps('booth')}
          ref={boothRef}
          autoCapitalize="characters"
          returnKeyType="done"
          onSubmitEditing={form.submitForm}
        />
        <View>
          <SelectField
            label={t('details.language')}
            value={language}
            onPress={() => setIsPickingLanguage(true)}
          />
          {form.values.language !== initial.language && (
            <FieldMessage hint={t('details.languageHint', { language })} />
          )}
        </View>
      </BottomSheet>
      {isPickingLanguage && (
        <LanguagePickerSheet
          selectedTag={form.values.language}
          onSelect={form.handleChange('language')}
          onClose={() => setIsPickingLanguage(false)}
        />
      )}
    </>
  )
}
