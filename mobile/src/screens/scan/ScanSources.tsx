import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ScanSource } from '@/api/scans'
import { useServerConfig } from '@/api/serverConfig'
import { ListCard } from '@/components/ListCard'
import { ListRow } from '@/components/ListRow'
import { Notice } from '@/components/Notice'
import { ScrollScreen } from '@/components/Screen'
import { SectionLabel } from '@/components/SectionLabel'
import { Text } from '@/components/Text'
import { useIsOnline } from '@/hooks/useIsOnline'

import { PasteTextSheet } from './PasteTextSheet'
import { PhotoSourceCard } from './PhotoSourceCard'
import { useSourcePickers } from './useSourcePickers'

interface ScanSourcesProps {
  pastedText: string
  onChangePastedText: (text: string) => void
  onSelect: (source: ScanSource) => void
}

/** The choice among the camera, the photo library, a file and pasted text. */
export function ScanSources({ pastedText, onChangePastedText, onSelect }: ScanSourcesProps) {
  const { t } = useTranslation('scan')
  const isOnline = useIsOnline()
  const isPhotoScanEnabled = useServerConfig().data?.isPhotoScanEnabled ?? true
  const { isCameraDenied, pickPhoto, pickFile } = useSourcePickers(onSelect)
  const [isPasting, setIsPasting] = useState(false)

  return (
    <ScrollScreen>
      {!isOnline && <Notice message={t('sources.needsConnection')} />}
      {isPhotoScanEnabled ? (
        <PhotoSourceCard isCameraDenied={isCameraDenied} isDisabled={!isOnline} onPick={pickPhoto} />
      ) : (
        <Notice message={t('sources.photosOff')} />
      )}
      <SectionLabel>{t(isPhotoScanEnabled ? 'sources.otherHeading' : 'sources.importHeading')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="file-text"
          tone={isOnline ? 'practice' : 'neutral'}
          title={t('sources.file')}
          subtitle={t('sources.fileHint')}
          disabled={!isOnline}
          onPress={pickFile}
        />
        <ListRow
          icon="clipboard"
          tone={isOnline ? 'tournament' : 'neutral'}
          title={t('sources.text')}
          subtitle={t('sources.textHint')}
          disabled={!isOnline}
          onPress={() => setIsPasting(true)}
        />
      </ListCard>
      <Text variant="caption" isCentered>
        {t('sources.privacy')}
      </Text>
      {isPasting && (
        <PasteTextSheet
          text={pastedText}
          onChangeText={onChangePastedText}
          onSubmit={() => onSelect({ kind: 'text', text: pastedText })}
          onClose={() => setIsPasting(false)}
        />
      )}
    </ScrollScreen>
  )
}
