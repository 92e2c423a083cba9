import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SectionHeader, TextButton } from '@/components'
import { useFormatters } from '@/i18n'
import { spacing } from '@/theme'

interface DayHeaderProps {
  dayKey: string
  isFirst: boolean
}

export function DayHeader({ dayKey, isFirst }: DayHeaderProps): ReactElement {
  const { t } = useTranslation('home')
  const navigation = useNavigation()
  const { formatDay, formatDayLabel, formatRelativeDay } = useFormatters()
  const title = formatDayLabel(dayKey)
  return (
    <SectionHeader
      variant="heading"
      title={title}
      detail={formatRelativeDay(dayKey) ? formatDay(dayKey) : undefined}
      style={[styles.header, isFirst && styles.firstHeader]}
    >
      <TextButton
        icon="send"
        label={t('sendSummary')}
        aria-label={`${t('sendSummary')}, ${title}`}
        onPress={() => navigation.navigate('Summary', { dayKey })}
        style={styles.action}
      />
    </SectionHeader>
  )
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.md, paddingVertical: spacing.sm },
  firstHeader: { marginTop: spacing.lg },
  // The padding is for a wrapped title; the button's touch target extends into it.
  action: { marginVertical: -spacing.sm },
})
