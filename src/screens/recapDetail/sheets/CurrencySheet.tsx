import { FlashList } from '@shopify/flash-list'
import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import {
  BottomSheet,
  Divider,
  EmptyState,
  Icon,
  SearchBar,
  Text,
  Touchable,
} from '@/components'
import { searchCurrencies } from '@/features/recaps/currencies'
import { spacing } from '@/theme'

interface CurrencyOption {
  code: string | null
  name: string
}

interface CurrencySheetProps {
  selectedCode: string | null
  /** Followed by `onClose`. */
  onSelect(code: string | null): void
  onClose(): void
}

export function CurrencySheet({
  selectedCode,
  onSelect,
  onClose,
}: CurrencySheetProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const [query, setQuery] = useState('')
  const matches: CurrencyOption[] = searchCurrencies(query)
  const options = query.trim()
    ? matches
    : [{ code: null, name: t('currency.none') }, ...matches]

  function renderOption({ item: { code, name } }: { item: CurrencyOption }) {
    const isSelected = code === selectedCode
    return (
      <Touchable
        role="radio"
        aria-label={code ? `${code}, ${name}` : name}
        aria-checked={isSelected}
        feedback="fade"
        hasSelectionHaptic
        onPress={() => {
          onSelect(code)
          onClose()
        }}
        style={styles.row}
      >
        <Text
          weight="semibold"
          tone={isSelected ? 'accent' : 'default'}
          style={styles.code}
        >
          {code ?? name}
        </Text>
        <Text tone="muted" style={styles.name}>
          {code && name}
        </Text>
        {isSelected && <Icon name="check" tone="accent" />}
      </Touchable>
    )
  }

  return (
    <BottomSheet
      title={t('highlightForm.currency')}
      isFullHeight
      onClose={onClose}
    >
      <SearchBar
        placeholder={t('currency.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.searchBar}
      />
      <FlashList
        // A new query starts at the top of its results.
        key={query}
        data={options}
        renderItem={renderOption}
        keyExtractor={({ code, name }) => code ?? name}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={t('currency.emptyTitle')}
            message={t('currency.emptyMessage')}
          />
        }
      />
    </BottomSheet>
  )
}

const styles = StyleSheet.create({
  searchBar: { marginHorizontal: spacing.gutter, marginBottom: spacing.xs },
  list: { paddingHorizontal: spacing.gutter },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  code: { minWidth: 44 },
  name: { flex: 1 },
})
