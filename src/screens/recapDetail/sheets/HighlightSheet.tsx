import { useFormik } from 'formik'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { Highlight, HighlightKind } from '@/api/generated'
import { FieldMessage, TextField } from '@/components'
import {
  createHighlightFields,
  createHighlightFormValues,
  validateHighlightForm,
} from '@/features/recaps/highlightForm'
import { isAmountKind } from '@/features/recaps/highlights'
import type { Playback } from '@/features/recaps/playback'
import { selectChangedFields } from '@/features/recaps/textFields'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useFormatters } from '@/i18n'
import { useAccount } from '@/services/hooks'
import type { RecapView } from '@/services/records'
import type { HighlightFields } from '@/services/types'
import { spacing } from '@/theme'

import { useCloseAfterWrite } from '../hooks/useCloseAfterWrite'
import { CurrencySheet } from './CurrencySheet'
import { HighlightEvidence } from './HighlightEvidence'
import { ItemSheet } from './ItemSheet'
import { KindSelector } from './KindSelector'
import { SelectField } from './SelectField'

interface HighlightSheetProps {
  recap: RecapView
  /** Null adds a highlight. */
  highlight: Highlight | null
  playback: Playback
  onClose(): void
}

/** A vendor usually quotes everything in one currency. */
function createBlankPrice(recap: RecapView): HighlightFields {
  const currency =
    recap.highlights.find(({ kind }) => kind === 'price')?.currency ?? null
  return { kind: 'price', text: '', amount: null, currency, unit: null }
}

export function HighlightSheet({
  recap,
  highlight,
  playback,
  onClose,
}: HighlightSheetProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { locale } = useFormatters()
  const { getHighlightValue } = useRecapText()
  const { database } = useAccount()
  const closeAfter = useCloseAfterWrite(onClose)
  const [isPickingCurrency, setIsPickingCurrency] = useState(false)

  const form = useFormik({
    initialValues: createHighlightFormValues(
      highlight ?? createBlankPrice(recap),
      locale
    ),
    validate: (values) => validateHighlightForm(t, values, locale),
    onSubmit: (values) => {
      // Highlights are stored in English, whatever the interface language.
      const defaultText = t(`kind.${values.kind}`, { ns: 'recaps', lng: 'en' })
      const fields = createHighlightFields(values, defaultText, locale)
      return closeAfter(() =>
        highlight
          ? database.updateHighlight(
              highlight.id,
              selectChangedFields(highlight, fields)
            )
          : database.createHighlight(recap.id, fields)
      )
    },
  })
  const { values, initialValues } = form
  const errors = form.submitCount > 0 ? form.errors : {}

  function changeKind(kind: HighlightKind) {
    if (kind === values.kind) return
    // A price's currency would turn "MOQ 50 carats" into "MOQ $50".
    const currency = kind === initialValues.kind ? initialValues.currency : null
    void form.setValues({ ...values, kind, currency })
  }

  return (
    <>
      <ItemSheet
        title={t(highlight ? 'highlightForm.title' : 'highlights.add')}
        form={form}
        onClose={onClose}
        deletion={
          highlight && {
            title: t('highlightForm.deleteTitle'),
            itemLabel: getHighlightValue(highlight),
            onConfirm: () =>
              closeAfter(() => database.deleteHighlight(highlight.id)),
          }
        }
      >
        <KindSelector value={values.kind} onChange={changeKind} />
        <TextField
          label={t('highlightForm.description')}
          value={values.text}
          error={errors.text}
          onChangeText={form.handleChange('text')}
        />
        {isAmountKind(values.kind) && (
          <View>
            <View style={styles.amountFields}>
              <TextField
                label={t('highlightForm.amount')}
                inputMode="decimal"
                selectTextOnFocus
                value={values.amount}
                isInvalid={!!errors.amount}
                onChangeText={form.handleChange('amount')}
                style={styles.textField}
              />
              <SelectField
                label={t('highlightForm.currency')}
                value={values.currency ?? t('currency.none')}
                onPress={() => setIsPickingCurrency(true)}
                style={styles.currencyField}
              />
              <TextField
                label={t('highlightForm.unit')}
                autoCapitalize="none"
                returnKeyType="done"
                value={values.unit}
                isInvalid={!!errors.unit}
                onChangeText={form.handleChange('unit')}
                onSubmitEditing={form.submitForm}
                style={styles.textField}
              />
            </View>
            {/* The fields are too narrow for a sentence, so their error spans the row. */}
            <FieldMessage error={errors.amount ?? errors.unit} />
          </View>
        )}
        {highlight && (
          <HighlightEvidence
            highlight={highlight}
            recap={recap}
            playback={playback}
          />
        )}
      </ItemSheet>
      {isPickingCurrency && (
        <CurrencySheet
          selectedCode={values.currency}
          onSelect={(code) => form.setFieldValue('currency', code)}
          onClose={() => setIsPickingCurrency(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  amountFields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  textField: { flexGrow: 1, flexBasis: 104 },
  currencyField: { minWidth: 118 },
})
