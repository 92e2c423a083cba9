import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Highlight } from '@/api/generated'
import { BottomSheet, Button, ListRow, RowGroup } from '@/components'
import { getHighlightIcon } from '@/features/recaps/components/highlightAppearance'
import { getAmountSubject, hasAmount } from '@/features/recaps/highlights'
import { useRecapText } from '@/features/recaps/useRecapText'

interface HighlightListSheetProps {
  highlights: readonly Highlight[]
  onSelect(highlight: Highlight): void
  onAdd(): void
  onClose(): void
}

export function HighlightListSheet({
  highlights,
  onSelect,
  onAdd,
  onClose,
}: HighlightListSheetProps): ReactElement {
  const { t } = useTranslation('recapDetail')
  const { getHighlightLabel } = useRecapText()
  return (
    <BottomSheet
      title={t('highlights.edit')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="plus"
          label={t('highlights.add')}
          onPress={onAdd}
        />
      }
    >
      <RowGroup>
        {highlights.map((highlight) => (
          <ListRow
            key={highlight.id}
            icon={getHighlightIcon(highlight)}
            tone={highlight.amountVerified ? undefined : 'warning'}
            title={getHighlightLabel(highlight)}
            subtitle={
              (hasAmount(highlight) && getAmountSubject(highlight)) || undefined
            }
            hasChevron
            onPress={() => onSelect(highlight)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  )
}
