import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  Button,
  EmptyState,
  useAnnouncement,
  useIsKeyboardVisible,
} from '@/components'
import type { Condition } from '@/features/search/conditions'
import { spacing } from '@/theme'

import { CoverageBanner } from './CoverageBanner'
import { useScrollProps } from './useScrollProps'

interface NoResultsProps {
  conditions: Condition[]
  /** The query without `conditions`. */
  words: string
  hasFilters: boolean
  onSearch(text: string): void
  onClearFilters(): void
}

function selectAdvice(
  [condition, secondCondition]: Condition[],
  words: string
) {
  if (words === '') return 'withoutWords'
  if (!condition) return 'words'
  if (secondCondition || condition.kind === 'moq') return 'limits'
  if (condition.min === null) return 'higherPrice'
  return condition.max === null ? 'lowerPrice' : 'limits'
}

export function NoResults({
  conditions,
  words,
  hasFilters,
  onSearch,
  onClearFilters,
}: NoResultsProps): ReactElement {
  const { t } = useTranslation('search')
  const [condition, secondCondition] = conditions
  const isKeyboardVisible = useIsKeyboardVisible()
  useAnnouncement(t('empty.title'))

  return (
    <ScrollView {...useScrollProps()}>
      <CoverageBanner />
      <EmptyState
        // Without the icon, the offers fit above the keyboard.
        icon={isKeyboardVisible ? undefined : 'search-x'}
        title={t('empty.title')}
        message={t(`empty.advice.${selectAdvice(conditions, words)}`)}
        style={styles.emptyState}
      >
        <View style={styles.actions}>
          {condition && words !== '' && (
            <Button
              variant="secondary"
              size="small"
              label={t(
                `empty.drop.${secondCondition ? 'both' : condition.kind}`,
                { words }
              )}
              onPress={() => onSearch(words)}
            />
          )}
          {hasFilters && (
            <Button
              variant="secondary"
              size="small"
              label={t('empty.clearFilters')}
              onPress={onClearFilters}
            />
          )}
        </View>
      </EmptyState>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  emptyState: { paddingHorizontal: 0 },
  actions: { gap: spacing.md, maxWidth: '100%' },
})
