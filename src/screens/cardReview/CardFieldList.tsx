import { useEffect, useEffectEvent, useRef } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton, RowGroup } from '@/components'
import type { InputHandle } from '@/components'
import { EMAIL_INPUT_PROPS } from '@/features/auth/emailInputProps'
import type { CardFieldName, CardForm } from '@/features/cards/useCardForm'

import { ContactAction } from './ContactAction'
import { FormRow } from './FormRow'

const FIELD_NAMES: readonly CardFieldName[] = [
  'name',
  'company',
  'title',
  'phone',
  'email',
  'website',
]

interface CardFieldListProps {
  form: CardForm
  /** Shows the buttons that call, email and open the website. */
  hasContactActions: boolean
}

export function CardFieldList({
  form,
  hasContactActions,
}: CardFieldListProps): ReactElement {
  const { t } = useTranslation('cards')
  const inputs = useRef<Partial<Record<CardFieldName, InputHandle | null>>>({})
  const { phone: phoneNumbers, email, website } = form.values

  const focusInvalidField = useEffectEvent(() => {
    const name = FIELD_NAMES.find(form.getError)
    if (name) inputs.current[name]?.focus()
  })
  useEffect(() => {
    if (form.submitCount > 0) focusInvalidField()
  }, [form.submitCount])

  function getRowProps(name: CardFieldName) {
    const nextName = FIELD_NAMES[FIELD_NAMES.indexOf(name) + 1]
    return {
      ref: (input: InputHandle | null) => {
        inputs.current[name] = input
      },
      label: t(`fields.${name}.label`),
      placeholder: t(`fields.${name}.placeholder`),
      error: form.getError(name),
      returnKeyType: nextName ? 'next' : 'done',
      submitBehavior: nextName ? 'submit' : 'blurAndSubmit',
      onSubmitEditing: () => nextName && inputs.current[nextName]?.focus(),
      onBlur: () => form.markTouched(name),
    } as const
  }

  const getTextRowProps = (name: Exclude<CardFieldName, 'phone'>) => ({
    ...getRowProps(name),
    value: form.values[name],
    onChangeText: (text: string) => form.setValue(name, text),
  })

  function renderPhoneRow(number: string, index: number) {
    const canAddNumber = index === phoneNumbers.length - 1 && number !== ''
    return (
      <FormRow
        key={`phone${index}`}
        {...getRowProps('phone')}
        {...(index > 0 && {
          label: t('fields.phone.numberedLabel', { number: index + 1 }),
          ref: undefined,
          error: undefined,
          autoFocus: number === '',
        })}
        inputMode="tel"
        value={number}
        onChangeText={(text) =>
          form.setValue(
            'phone',
            phoneNumbers.map((other, otherIndex) =>
              otherIndex === index ? text : other
            )
          )
        }
      >
        {canAddNumber && (
          <IconButton
            icon="plus"
            iconSize={18}
            tone="muted"
            label={t('fields.phone.add')}
            onPress={() => form.setValue('phone', [...phoneNumbers, ''])}
          />
        )}
        {hasContactActions && <ContactAction kind="phone" value={number} />}
      </FormRow>
    )
  }

  return (
    <RowGroup>
      <FormRow {...getTextRowProps('name')} autoCapitalize="words" />
      <FormRow {...getTextRowProps('company')} autoCapitalize="words" />
      <FormRow {...getTextRowProps('title')} autoCapitalize="words" />
      {phoneNumbers.map(renderPhoneRow)}
      <FormRow {...getTextRowProps('email')} {...EMAIL_INPUT_PROPS}>
        {hasContactActions && <ContactAction kind="email" value={email} />}
      </FormRow>
      <FormRow
        {...getTextRowProps('website')}
        inputMode="url"
        autoCapitalize="none"
      >
        {hasContactActions && <ContactAction kind="website" value={website} />}
      </FormRow>
    </RowGroup>
  )
}
