import { Fragment, useState } from 'react'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { ActionItem } from '@/api/generated'
import { Divider, SectionHeader, TextButton } from '@/components'
import { ActionItemRow } from '@/features/recaps/components/ActionItemRow'
import type { RecapView } from '@/services/records'

import { ActionItemSheet } from '../sheets/ActionItemSheet'

export function ActionItemsSection({
  recap,
}: {
  recap: RecapView
}): ReactElement {
  const { t } = useTranslation('recapDetail')
  const [sheet, setSheet] = useState<{ item: ActionItem | null } | null>(null)

  function describeCount() {
    if (recap.actionItems.length === 0) return t('actionItems.none')
    const count = recap.actionItems.filter(({ done }) => !done).length
    return count === 0
      ? t('actionItems.allDone')
      : t('actionItems.openCount', { count })
  }

  return (
    <View>
      <SectionHeader title={t('actionItems.title')} detail={describeCount()}>
        <TextButton
          icon="plus"
          label={t('add')}
          aria-label={t('actionItems.add')}
          onPress={() => setSheet({ item: null })}
        />
      </SectionHeader>
      {recap.actionItems.map((item, index) => (
        <Fragment key={item.id}>
          {index > 0 && <Divider />}
          <ActionItemRow
            item={item}
            recapDayKey={recap.dayKey}
            onPress={() => setSheet({ item })}
          />
        </Fragment>
      ))}
      {sheet && (
        <ActionItemSheet
          recap={recap}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  )
}
