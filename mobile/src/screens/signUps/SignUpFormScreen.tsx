import { useTranslation } from 'react-i18next'

import { useSignUp, useSignUpSeries } from '@/api/signUps'
import type { Schemas } from '@/api/types'
import { QueryBoundary } from '@/components/QueryBoundary'
import type { RootScreenProps } from '@/navigation/types'

import { EditSignUpForm } from './EditSignUpForm'
import { NewSignUpForm } from './NewSignUpForm'

export function SignUpFormScreen({ route }: RootScreenProps<'SignUpForm'>) {
  const { signUpId, ...newSignUpProps } = route.params

  return signUpId ? <EditSignUp signUpId={signUpId} /> : <NewSignUpForm {...newSignUpProps} />
}

function EditSignUp({ signUpId }: { signUpId: string }) {
  const { t } = useTranslation('signUps')

  return (
    <QueryBoundary query={useSignUp(signUpId)} notFoundTitle={t('detail.unavailable')}>
      {(signUp) =>
        signUp.seriesId ? (
          <EditOccurrence signUp={signUp} seriesId={signUp.seriesId} />
        ) : (
          <EditSignUpForm signUp={signUp} />
        )
      }
    </QueryBoundary>
  )
}

function EditOccurrence({ signUp, seriesId }: { signUp: Schemas['SignUp']; seriesId: string }) {
  return (
    <QueryBoundary query={useSignUpSeries(seriesId)}>
      {(series) => <EditSignUpForm signUp={signUp} series={series} />}
    </QueryBoundary>
  )
}
