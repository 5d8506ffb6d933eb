import { Component, type ErrorInfo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ScrollScreen } from '@/components/Screen'
import { logError } from '@/diagnostics/deviceLog'
import { useSendDiagnosticReport } from '@/diagnostics/useSendDiagnosticReport'

/** Replaces a tree that threw while rendering with an offer to restart it and to report the error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false }

  static getDerivedStateFromError() {
    return { hasError: true }
  }

  componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    logError('render', error, componentStack ?? '')
  }

  render() {
    if (!this.state.hasError) return this.props.children
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />
  }
}

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation(['help', 'common'])
  const sendReport = useSendDiagnosticReport()

  return (
    <ScrollScreen>
      <EmptyState illustration="error" title={t('crash.title')} message={t('crash.message')}>
        <Button label={t('common:tryAgain')} icon="refresh-cw" onPress={onRetry} />
        {sendReport && <Button label={t('report.send')} variant="tonal" icon="mail" onPress={sendReport} />}
      </EmptyState>
    </ScrollScreen>
  )
}
