import { useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SectionHeader, Text, TextButton } from '@/components'
import { HighlightChip } from '@/features/recaps/components/HighlightChip'
import { hasAmount, orderHighlights } from '@/features/recaps/highlights'
import type { Playback } from '@/features/recaps/playback'
import type { RecapView } from '@/services/records'
import { spacing } from '@/theme'

import type { HighlightSelection } from '../hooks/useHighlightSelection'
import { HighlightListSheet } from '../sheets/HighlightListSheet'
import { HighlightSheet } from '../sheets/HighlightSheet'
import { HighlightButton } from './HighlightButton'
import { HighlightTile } from './HighlightTile'

interface HighlightsSectionProps {
  recap: RecapView
  playback: Playback
  selection: HighlightSelection
}

export function HighlightsSection({
  recap,
  playback,
  selection,
}: HighlightsSectionProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const [openSheet, setOpenSheet] = useState<'list' | 'new' | null>(null)
  const highlights = orderHighlights(recap.highlights)
  const amounts = highlights.filter(hasAmount)
  // Unverified tiles take a whole row, so they come last and leave no gap in the grid.
  const tiles = [
    ...amounts.filter(({ amountVerified }) => amountVerified),
    ...amounts.filter(({ amountVerified }) => !amountVerified),
  ]
  const chips = highlights.filter((highlight) => !hasAmount(highlight))
  const isEmpty = highlights.length === 0

  return (
    <View style={styles.section}>
      <SectionHeader title={t('highlights.title')}>
        {isEmpty ? (
          <TextButton
            icon="plus"
            label={t('add')}
            aria-label={t('highlights.add')}
            onPress={() => setOpenSheet('new')}
          />
        ) : (
          <TextButton
            icon="pencil"
            label={t('edit', { ns: 'common' })}
            aria-label={t('highlights.edit')}
            onPress={() => setOpenSheet('list')}
          />
        )}
      </SectionHeader>
      <View style={styles.groups}>
        {isEmpty && recap.status === 'ready' && (
          <Text tone="muted">{t('highlights.empty')}</Text>
        )}
        {tiles.length > 0 && (
          <View style={styles.group}>
            {tiles.map((highlight) => (
              <HighlightTile
                key={highlight.id}
                highlight={highlight}
                selection={selection}
              />
            ))}
          </View>
        )}
        {chips.length > 0 && (
          <View style={styles.group}>
            {chips.map((highlight) => (
              <HighlightButton
                key={highlight.id}
                highlight={highlight}
                selection={selection}
                style={styles.chip}
              >
                <HighlightChip
                  highlight={highlight}
                  size="large"
                  isSelected={highlight.id === selection.selectedId}
                />
              </HighlightButton>
            ))}
          </View>
        )}
      </View>
      {openSheet === 'list' && (
        <HighlightListSheet
          highlights={highlights}
          onSelect={(highlight) => {
            setOpenSheet(null)
            selection.editHighlight(highlight)
          }}
          onAdd={() => setOpenSheet('new')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'new' && (
        <HighlightSheet
          recap={recap}
          highlight={null}
          playback={playback}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  groups: { gap: spacing.md },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  chip: { maxWidth: '100%' },
})
