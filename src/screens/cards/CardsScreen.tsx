import { useNavigation } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  ActionPanel,
  LargeTitle,
  PanelPrimaryButton,
  PanelSecondaryButton,
  Screen,
  SearchBar,
  Text,
  useIsKeyboardVisible,
} from '@/components'
import { filterCards } from '@/features/cards/listSearch'
import { useCardScan } from '@/features/cards/useCardScan'
import { useSortedCards } from '@/features/cards/useSortedCards'
import { spacing } from '@/theme'

import { CardList } from './CardList'

export function CardsScreen(): ReactElement {
  const { t } = useTranslation('cards')
  const navigation = useNavigation()
  const isKeyboardVisible = useIsKeyboardVisible()
  const [query, setQuery] = useState('')
  const cards = useSortedCards()
  const matches = useMemo(() => filterCards(cards, query), [cards, query])
  const scan = useCardScan({}, (cardId) =>
    navigation.navigate('CardReview', { cardId, isFirstReview: true })
  )

  // A query would hide the card that is about to be added.
  function scanFromLibrary() {
    setQuery('')
    void scan.scanFromLibrary()
  }

  function openCamera() {
    setQuery('')
    navigation.navigate('CardScan')
  }

  return (
    <Screen>
      <LargeTitle title={t('title')}>
        {cards.length > 0 && (
          <Text variant="callout" tone="muted">
            {t('count', { count: matches.length })}
          </Text>
        )}
      </LargeTitle>
      {cards.length > 0 && (
        <SearchBar
          placeholder={t('search.card')}
          value={query}
          onChangeText={setQuery}
          style={styles.searchBar}
        />
      )}
      <View style={styles.body}>
        {/* A new query starts at the top of its results. */}
        <CardList key={query} cards={matches} isFiltered={cards.length > 0} />
        {!isKeyboardVisible && (
          <ActionPanel>
            <PanelSecondaryButton
              icon="image"
              label={t('scan.library')}
              disabled={scan.isBusy}
              onPress={scanFromLibrary}
            />
            <PanelPrimaryButton
              icon="scan-line"
              label={t('scan.action')}
              onPress={openCamera}
            />
          </ActionPanel>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  searchBar: {
    marginHorizontal: spacing.gutter,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
  body: { flex: 1 },
})
