import { useMemo, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow, RowGroup } from '@/components'
import { listLinkedRecaps } from '@/features/cards/cardLinks'
import { useRecapText } from '@/features/recaps/useRecapText'
import { useRecords } from '@/services/hooks'

import { LinkRecapSheet } from './LinkRecapSheet'

export function LinkedRecapsRow({ cardId }: { cardId: string }): ReactElement {
  const { t } = useTranslation('cards')
  const { getTitle } = useRecapText()
  const [isLinking, setIsLinking] = useState(false)
  const recaps = useRecords((state) => state.recaps)
  const linkedRecaps = useMemo(
    () => listLinkedRecaps(recaps, cardId),
    [recaps, cardId]
  )
  const [firstRecap] = linkedRecaps

  return (
    <>
      <RowGroup>
        <ListRow
          icon="link"
          tone="accent"
          title={t('link.recap.title')}
          value={
            linkedRecaps.length > 1
              ? t('link.recap.count', { count: linkedRecaps.length })
              : firstRecap && getTitle(firstRecap)
          }
          hasChevron
          onPress={() => setIsLinking(true)}
        />
      </RowGroup>
      {isLinking && (
        <LinkRecapSheet
          cardId={cardId}
          linkedRecapIds={linkedRecaps.map(({ id }) => id)}
          onClose={() => setIsLinking(false)}
        />
      )}
    </>
  )
}
