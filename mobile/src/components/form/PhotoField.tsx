import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { radii, spacing } from '@/constants/layout'
import { useDeviceServices } from '@/device/DeviceServicesContext'
import { usePhotoSourceActions } from '@/hooks/usePhotoSourceActions'
import { createStyles } from '@/hooks/useTheme'

import { Icon } from '../Icon'
import { RemoteImage } from '../RemoteImage'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { FieldError, type ControlledProps } from './Field'
import type { PhotoValue } from './photoValue'

interface PhotoFieldProps<Values extends FieldValues> extends ControlledProps<Values, PhotoValue> {
  shape: 'circle' | 'banner'
}

/** Picks one photo. The form's submit handler uploads it with `useUploadPhoto`. */
export function PhotoField<Values extends FieldValues>({ control, name, shape }: PhotoFieldProps<Values>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { field, fieldState } = useController({ control, name })
  const photo: PhotoValue = field.value
  const showPhotoMenu = usePhotoMenu(photo !== null, field.onChange)

  return (
    <View style={styles.field}>
      <Touchable onPress={showPhotoMenu} style={styles.button}>
        <View style={[styles.frame, styles[shape]]}>
          <PhotoPreview photo={photo} />
        </View>
        <Text variant="button" color="primary">
          {t(photo ? 'photo.change' : 'photo.add')}
        </Text>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </View>
  )
}

function PhotoPreview({ photo }: { photo: PhotoValue }) {
  if (photo === null) return <Icon name="camera" size={28} color="primary" />
  return <RemoteImage url={typeof photo === 'string' ? photo : photo.uri} style={StyleSheet.absoluteFill} />
}

function usePhotoMenu(hasPhoto: boolean, onChange: (photo: PhotoValue) => void): () => void {
  const { t } = useTranslation()
  const device = useDeviceServices()
  const sourceActions = usePhotoSourceActions(1, ([photo]) => photo && onChange(photo))

  return function showPhotoMenu() {
    device.showActionSheet({
      actions: [
        ...sourceActions,
        ...(hasPhoto ? [{ label: t('photo.remove'), isDestructive: true, onPress: () => onChange(null) }] : []),
      ],
    })
  }
}

const useStyles = createStyles((colors) => ({
  field: { gap: spacing.xs },
  button: { alignItems: 'center', gap: spacing.sm },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
    overflow: 'hidden',
  },
  circle: { width: 96, height: 96, borderRadius: radii.pill },
  banner: { alignSelf: 'stretch', height: 104, borderRadius: radii.tile },
}))
