import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { Chip } from '@/components/Chip'
import { ChipGroup } from '@/components/ChipGroup'
import { IconButton } from '@/components/IconButton'
import { SegmentedControl } from '@/components/SegmentedControl'
import { spacing } from '@/constants/layout'

import { MonthCalendar } from './MonthCalendar'
import type { Agenda } from './useAgenda'

const SCOPES = ['group', 'all'] as const

/** The controls above the agenda: the groups, the month and the filters. */
export function ScheduleHeader({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation(['schedule', 'calendarLinks'])
  const navigation = useNavigation()
  const scopeOptions = SCOPES.map((scope) => ({ value: scope, label: t(`scope.${scope}`) }))

  return (
    <View style={styles.header}>
      <View style={styles.scopeRow}>
        <View style={styles.scope}>
          <SegmentedControl
            label={t('scope.label')}
            options={scopeOptions}
            value={agenda.scope}
            onChange={agenda.setScope}
          />
        </View>
        <IconButton
          icon="share"
          label={t('calendarLinks:title')}
          color="primary"
          background="surface"
          onPress={() => navigation.navigate('CalendarLinks')}
        />
      </View>
      <MonthCalendar agenda={agenda} />
      <ChipGroup role="group" label={t('filters')}>
        <Chip
          role="checkbox"
          icon="clipboard"
          label={t('mySignUps')}
          isSelected={agenda.showsMySignUps}
          onPress={agenda.toggleShowsMySignUps}
        />
        <Chip
          role="checkbox"
          icon="clock"
          label={t('showPast')}
          isSelected={agenda.showsPast}
          onPress={agenda.toggleShowsPast}
        />
      </ChipGroup>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  scopeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  scope: { flex: 1 },
})
