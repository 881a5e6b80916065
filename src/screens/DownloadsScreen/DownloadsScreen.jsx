import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { downloadsRemoved, selectDownloadedBytes, selectDownloads } from '../../store/downloads'
import { selectIsAirplaneModeOn } from '../../store/settings'
import { formatBytes } from '../../tools/byteSizes'
import { KcConfirmSheet, KcList, KcMetalButton, KcSectionHeader } from '../../ui'
import { ListScreen, OfflineBanner } from '../components'
import { AirplaneBanner, NoDownloads } from '../components/downloads'

import { DoneRow } from './components/DoneRow'
import { selectListItems } from './components/listItems'
import { RuleRow } from './components/RuleRow'
import { StorageDial } from './components/StorageDial'
import { UnfinishedRow } from './components/UnfinishedRow'

function SectionRow({ name }) {
  const { t } = useTranslation()
  return <KcSectionHeader title={t(`downloads.sections.${name}`)} />
}

const ITEM_RENDERERS = {
  section: (name) => <SectionRow name={name} />,
  rule: (entry) => <RuleRow entry={entry} />,
  unfinished: (download) => <UnfinishedRow download={download} />,
  done: (download) => <DoneRow download={download} />
}

const renderItem = ({ item }) => ITEM_RENDERERS[item.type](item.value)

export default function DownloadsScreen() {
  const { t } = useTranslation()
  const items = useSelector(selectListItems)
  const isAirplaneModeOn = useSelector(selectIsAirplaneModeOn)

  return (
    <ListScreen title={t('downloads.title')} actions={<DeleteAllButton />}>
      {isAirplaneModeOn ? <AirplaneBanner /> : <OfflineBanner message={t('downloads.offline')} />}
      {items.length === 0 ? (
        <NoDownloads />
      ) : (
        <KcList
          testID="downloads-list"
          data={items}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          renderItem={renderItem}
          ListHeaderComponent={StorageDial}
        />
      )}
    </ListScreen>
  )
}

function DeleteAllButton() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const downloads = useSelector(selectDownloads)
  const bytes = useSelector(selectDownloadedBytes)
  const [isConfirming, setIsConfirming] = useState(false)
  if (downloads.length === 0) return null

  return (
    <>
      <KcMetalButton
        icon="trash-can-outline"
        label={t('downloads.deleteAll.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <KcConfirmSheet
          title={t('downloads.deleteAll.title')}
          message={t('downloads.deleteAll.message', { size: formatBytes(bytes) })}
          confirmTitle={t('downloads.deleteAll.confirm')}
          onConfirm={() => dispatch(downloadsRemoved(downloads.map(({ episode }) => episode.id)))}
          onDismiss={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  )
}
