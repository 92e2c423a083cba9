import { Component } from 'react'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'

import { createThemedStyles } from '@/theme'

import { Button } from './Button'
import { EmptyState } from './EmptyState'

interface ErrorBoundaryProps {
  onError(error: unknown): void
  children: ReactNode
}

/** Replaces a tree that failed to render with a screen from which it can be mounted again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false }

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true }
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error)
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children
    return <RecoveryScreen onRetry={() => this.setState({ hasError: false })} />
  }
}

function RecoveryScreen({ onRetry }: { onRetry(): void }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon="triangle-alert"
        tone="warning"
        title={t('recovery.title')}
        message={t('recovery.message')}
      >
        <Button
          label={t('recovery.action')}
          icon="rotate-cw"
          onPress={onRetry}
          style={styles.button}
        />
      </EmptyState>
    </ScrollView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.bg.base },
  content: { flexGrow: 1 },
  button: { minWidth: 220 },
}))
