import { Fragment } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import {
  Divider,
  Icon,
  IconButton,
  SectionHeader,
  Span,
  Text,
  TextButton,
  Touchable,
} from '@/components'
import { useRecentSearches } from '@/features/search/useRecentSearches'
import { spacing } from '@/theme'

import { CoverageBanner } from './CoverageBanner'
import { useExamples } from './useExamples'
import { useScrollProps } from './useScrollProps'

interface SuggestionsProps {
  onSearch(text: string): void
  /** Puts `text` in the search bar and leaves the keyboard open. */
  onEdit(text: string): void
}

export function Suggestions({
  onSearch,
  onEdit,
}: SuggestionsProps): ReactElement {
  const { t } = useTranslation(['search', 'common'])
  const { searches, clearSearches } = useRecentSearches()
  const examples = useExamples()

  return (
    <ScrollView {...useScrollProps()} style={styles.list}>
      <CoverageBanner />
      {searches.length > 0 && (
        <View style={styles.recent}>
          <SectionHeader title={t('recent.title')}>
            <TextButton
              label={t('common:clear')}
              aria-label={t('recent.clear')}
              onPress={clearSearches}
            />
          </SectionHeader>
          {searches.map((search, index) => (
            <Fragment key={search}>
              {index > 0 && <Divider />}
              <View style={styles.recentRow}>
                <Touchable
                  aria-label={search}
                  feedback="fade"
                  onPress={() => onSearch(search)}
                  style={[styles.row, styles.filling]}
                >
                  <Icon name="history" tone="muted" />
                  <Text numberOfLines={1} style={styles.filling}>
                    {search}
                  </Text>
                </Touchable>
                <IconButton
                  icon="arrow-up-left"
                  iconSize={18}
                  tone="muted"
                  label={`${t('common:edit')}: ${search}`}
                  onPress={() => onEdit(`${search} `)}
                />
              </View>
            </Fragment>
          ))}
        </View>
      )}
      <SectionHeader title={t('examples.title')} />
      {examples.map(({ icon, subject, restriction, text, meaning }, index) => (
        <Fragment key={text}>
          {index > 0 && <Divider />}
          <Touchable
            aria-label={`${text}, ${meaning}`}
            feedback="fade"
            onPress={() => onSearch(text)}
            style={styles.row}
          >
            <Icon name={icon} tone="accent" />
            <Text numberOfLines={2} style={styles.filling}>
              {subject !== '' && `${subject} `}
              <Span weight="semibold">{restriction}</Span>
            </Text>
            <Text variant="callout" tone="muted">
              {meaning}
            </Text>
          </Touchable>
        </Fragment>
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  list: { marginTop: spacing.lg },
  recent: { marginBottom: spacing.md },
  // The icon, rather than its touch target, lines up with the gutter.
  recentRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.lg,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 48,
    paddingVertical: spacing.sm,
  },
  filling: { flex: 1 },
})
