import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { PickerSheet } from '@/components'
import type { PickerOption } from '@/components'
import { searchCurrencies } from '@/features/recaps/currencies'

interface CurrencySheetProps {
  selectedCode: string | null
  /** Followed by `onClose`. */
  onSelect(code: string | null): void
  onClose(): void
}

export function CurrencySheet({
  selectedCode,
  ...props
}: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('recapDetail')

  function listOptions(query: string): PickerOption<string | null>[] {
    const options = searchCurrencies(query).map(({ code, name }) => ({
      value: code,
      label: code,
      detail: name,
      'aria-label': `${code}, ${name}`,
    }))
    return query
      ? options
      : [{ value: null, label: t('currency.none') }, ...options]
  }

  return (
    <PickerSheet
      {...props}
      title={t('highlightForm.currency')}
      searchPlaceholder={t('currency.search')}
      emptyTitle={t('currency.emptyTitle')}
      emptyMessage={t('currency.emptyMessage')}
      labelMinWidth="18%"
      listItems={listOptions}
      selectedValue={selectedCode}
    />
  )
}
