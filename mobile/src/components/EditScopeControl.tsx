import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'

import { SegmentedControl } from './SegmentedControl'

const SCOPES = ['thisDate', 'allUpcoming'] as const

interface EditScopeControlProps {
  value: Schemas['EditScope']
  onChange: (scope: Schemas['EditScope']) => void
}

export function EditScopeControl(props: EditScopeControlProps) {
  const { t } = useTranslation('events')
  const options = SCOPES.map((scope) => ({ value: scope, label: t(`scope.${scope}`) }))

  return <SegmentedControl label={t('scope.label')} options={options} {...props} />
}
