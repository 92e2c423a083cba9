import { useTranslation } from 'react-i18next'

import type { IconName } from '@/components'
import { parseQuery } from '@/features/search/parseQuery'
import { useConditionLabel } from '@/features/search/useConditionLabel'
import { useRecords } from '@/services/hooks'

const CONDITION_EXAMPLES = [
  { name: 'maxPrice', icon: 'tag' },
  { name: 'minPrice', icon: 'tag' },
  { name: 'moq', icon: 'package' },
] as const

interface Example {
  icon: IconName
  subject: string
  restriction: string
  /** The whole query. */
  text: string
  meaning: string
}

/** Returns an example of each kind of condition, and one with the event of the newest recap. */
export function useExamples(): Example[] {
  const { t } = useTranslation('search')
  const getConditionLabel = useConditionLabel()
  const event = useRecords(
    ({ recaps, recapIds }) => recaps.get(recapIds[0] ?? '')?.event
  )

  const examples = CONDITION_EXAMPLES.map(({ name, icon }): Example => {
    const subject = t(`examples.${name}.subject`)
    const restriction = t(`examples.${name}.restriction`)
    const text = `${subject} ${restriction}`
    const meaning = parseQuery(text).conditions.map(getConditionLabel).join()
    return { icon, subject, restriction, text, meaning }
  })
  if (event) {
    examples.push({
      icon: 'map-pin',
      subject: '',
      restriction: event,
      text: event,
      meaning: t('examples.event'),
    })
  }
  return examples
}
