import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { clearHistory, selectHeardSongs, selectRecentItems } from '../../store/history'
import { selectIsAirplaneModeOn } from '../../store/settings'
import { KcConfirmSheet, KcEmptyState, KcList, KcMetalButton, KcTabBar } from '../../ui'
import { AirplaneNotice, ListScreen, useOpenSection } from '../components'

import { HeardSongRow } from './components/HeardSongRow'
import { RecentItemRow } from './components/RecentItemRow'

const TABS = {
  played: {
    icon: 'history',
    selectEntries: selectRecentItems,
    getKey: (entry) => `${entry.type}/${entry.id}`,
    renderItem: ({ item }) => <RecentItemRow entry={item} />
  },
  songs: {
    icon: 'music-note',
    selectEntries: selectHeardSongs,
    getKey: (song) => `${song.heardAt}/${song.title}`,
    renderItem: ({ item }) => <HeardSongRow song={item} />
  }
}

const selectHasHistory = (state) =>
  selectRecentItems(state).length + selectHeardSongs(state).length > 0

export default function HistoryScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const hasHistory = useSelector(selectHasHistory)
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)
  const [tabId, setTabId] = useState('played')
  const [isConfirmingClear, setIsConfirmingClear] = useState(false)
  const tabs = Object.keys(TABS).map((id) => ({ id, title: t(`radio.history.${id}.title`) }))

  return (
    <ListScreen
      title={t('radio.history.title')}
      actions={
        hasHistory ? (
          <KcMetalButton
            icon="trash-can-outline"
            label={t('radio.history.clear')}
            onPress={() => setIsConfirmingClear(true)}
          />
        ) : null
      }
    >
      <KcTabBar tabs={tabs} selectedId={tabId} onSelect={setTabId} />
      {isAirplaneModeOn && tabId === 'played' ? (
        <AirplaneNotice />
      ) : (
        <HistoryList key={tabId} tabId={tabId} />
      )}
      {isConfirmingClear ? (
        <KcConfirmSheet
          title={t('radio.history.clearTitle')}
          message={t('radio.history.clearMessage')}
          confirmTitle={t('radio.history.clear')}
          onConfirm={() => dispatch(clearHistory())}
          onDismiss={() => setIsConfirmingClear(false)}
        />
      ) : null}
    </ListScreen>
  )
}

function HistoryList({ tabId }) {
  const { t } = useTranslation()
  const openSection = useOpenSection()
  const { icon, selectEntries, getKey, renderItem } = TABS[tabId]
  const entries = useSelector(selectEntries)

  if (entries.length > 0)
    return (
      <KcList testID="history-list" data={entries} keyExtractor={getKey} renderItem={renderItem} />
    )

  return (
    <KcEmptyState
      icon={icon}
      title={t(`radio.history.${tabId}.emptyTitle`)}
      message={t(`radio.history.${tabId}.emptyMessage`)}
      action={{ title: t('radio.history.findStation'), onPress: () => openSection('Radio') }}
    />
  )
}
