import { useEffect, useState } from 'react'
import type { ReactElement } from 'react'
import { Trans, useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Span, Text } from '@/components'
import { useDevice } from '@/services/hooks'
import { createThemedStyles, radii, spacing } from '@/theme'

import { Notice } from './Notice'

const STEPS = ['open', 'allow', 'return'] as const

export function MicrophoneNotice({
  onRecord,
}: {
  onRecord(): void
}): ReactElement {
  const { t } = useTranslation('recording')
  const styles = useStyles()
  const { lifecycle, permissions } = useDevice()
  const [isGranted, setIsGranted] = useState(false)

  useEffect(
    () =>
      lifecycle.subscribeToForeground(async () =>
        setIsGranted(await permissions.isGranted('microphone'))
      ),
    [lifecycle, permissions]
  )

  if (isGranted) {
    return (
      <Notice
        icon="mic"
        tone="accent"
        title={t('microphone.granted.title')}
        message={t('microphone.granted.message')}
        primaryAction={{ label: t('record'), icon: 'mic', onPress: onRecord }}
      />
    )
  }
  return (
    <Notice
      icon="mic-off"
      title={t('microphone.title')}
      message={t('microphone.message')}
      primaryAction={{
        label: t('openSettings', { ns: 'common' }),
        icon: 'settings',
        onPress: () => void permissions.openSettings(),
      }}
    >
      <View style={styles.steps}>
        {STEPS.map((step, index) => (
          <View
            key={step}
            accessible
            style={[styles.step, index > 0 && styles.divider]}
          >
            <View style={styles.number}>
              <Text variant="caption" weight="semibold" tone="accent">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.instruction}>
              <Trans
                t={t}
                i18nKey={`microphone.steps.${step}`}
                components={{ b: <Span weight="semibold" /> }}
              />
            </Text>
          </View>
        ))}
      </View>
    </Notice>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: {
    alignSelf: 'stretch',
    paddingHorizontal: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.bg.muted,
  },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 52,
    paddingVertical: spacing.md,
  },
  divider: { borderTopWidth: 1, borderColor: colors.border.default },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 26,
    minHeight: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.bg.base,
  },
  instruction: { flex: 1 },
}))
