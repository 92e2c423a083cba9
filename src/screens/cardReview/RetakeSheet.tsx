import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { BottomSheet, ListRow, RowGroup } from '@/components'

interface RetakeSheetProps {
  onSelect(keepsDetails: boolean): void
  onClose(): void
}

/** Asks whether the details of a saved card outlast its photo. */
export function RetakeSheet({
  onSelect,
  onClose,
}: RetakeSheetProps): ReactElement {
  const { t } = useTranslation('cards')
  return (
    <BottomSheet title={t('retake.title')} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="camera"
          title={t('retake.keep.title')}
          subtitle={t('retake.keep.subtitle')}
          hasChevron
          onPress={() => onSelect(true)}
        />
        <ListRow
          icon="scan-line"
          title={t('retake.read.title')}
          subtitle={t('retake.read.subtitle')}
          hasChevron
          onPress={() => onSelect(false)}
        />
      </RowGroup>
    </BottomSheet>
  )
}
