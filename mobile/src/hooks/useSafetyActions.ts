import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@/api/types'
import type { SheetAction } from '@/device/DeviceServices'
import { useUserId } from '@/stores/sessionStore'

import { useConfirmBlock } from './useConfirmBlock'

interface SafetyTarget {
  groupId: string
  targetType: Schemas['ReportTargetType']
  targetId: string
  /** The content's author, or the member. Absent for a deleted account, which cannot be blocked. */
  author?: Schemas['Person']
  /** Replaces "Block" with "Unblock". */
  isBlocked?: boolean
}

/** Returns a function that lists the "Report" and "Block" actions of a menu. The user's own content has none. */
export function useSafetyActions(): (target: SafetyTarget) => SheetAction[] {
  const { t } = useTranslation('safety')
  const navigation = useNavigation()
  const userId = useUserId()
  const confirmBlock = useConfirmBlock()

  return function listSafetyActions({ groupId, targetType, targetId, author, isBlocked }) {
    if (author?.id === userId) return []
    const reportAction = {
      label: t(`report.action.${targetType}`),
      onPress: () => navigation.navigate('CreateReport', { groupId, targetType, targetId }),
    }
    if (!author) return [reportAction]

    const action = isBlocked ? 'unblock' : 'block'
    const blockAction = {
      label: t(`${action}.action`, { name: author.displayName }),
      isDestructive: !isBlocked,
      onPress: () => void confirmBlock(action, author),
    }
    return [reportAction, blockAction]
  }
}
