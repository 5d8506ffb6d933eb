import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation } from '@react-navigation/native'
import { useQueryClient } from '@tanstack/react-query'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'

import { useMe, useUpdateMe } from '@/api/account'
import type { Schemas } from '@/api/types'
import { Card } from '@/components/Card'
import { FormScreen } from '@/components/form/FormScreen'
import { PhotoField } from '@/components/form/PhotoField'
import { photoSchema, useUploadPhoto } from '@/components/form/photoValue'
import { QueryBoundary } from '@/components/QueryBoundary'
import { DisplayNameField } from '@/screens/auth/credentialFields'
import { displayNameSchema } from '@/screens/auth/credentialSchemas'

const schema = z.object({ displayName: displayNameSchema, photo: photoSchema })

export function EditProfileScreen() {
  const meQuery = useMe()

  return <QueryBoundary query={meQuery}>{(user) => <ProfileForm user={user} />}</QueryBoundary>
}

function ProfileForm({ user }: { user: Schemas['User'] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  const uploadPhoto = useUploadPhoto()
  const updateMe = useUpdateMe()
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { displayName: user.displayName, photo: user.photoUrl ?? null },
  })

  async function saveProfile({ displayName, photo }: z.output<typeof schema>) {
    await updateMe.mutateAsync({ displayName, photoUploadId: await uploadPhoto(photo) })
    // The name and photo are embedded in posts, messages, claims and households.
    void queryClient.invalidateQueries()
    navigation.goBack()
  }

  return (
    <FormScreen form={form} onSubmit={saveProfile} submitLabel={t('save')}>
      <Card>
        <PhotoField control={form.control} name="photo" shape="circle" />
        <DisplayNameField control={form.control} name="displayName" />
      </Card>
    </FormScreen>
  )
}
