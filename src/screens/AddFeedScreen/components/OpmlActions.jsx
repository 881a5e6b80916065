import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectFollowedShowIds } from '../../../store/follows'
import {
  exportOpmlFile,
  importOpmlFile,
  selectOpmlFileErrorCode,
  selectOpmlImport
} from '../../../store/opml'
import { MAX_OPML_BYTES, MAX_OPML_FEED_COUNT } from '../../../tools/opml'
import { KcErrorText, KcIcon, KcListRow, KcRowBadge, KcSectionHeader } from '../../../ui'

const LIMITS = { maxMegabytes: MAX_OPML_BYTES / 1024 / 1024, maxFeedCount: MAX_OPML_FEED_COUNT }

export function OpmlActions() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const fileErrorCode = useSelector(selectOpmlFileErrorCode)
  const importStatus = useSelector((state) => selectOpmlImport(state)?.status)
  const followCount = useSelector((state) => selectFollowedShowIds(state).length)

  return (
    <>
      <KcSectionHeader title={t('podcasts.opml.section')} />
      {importStatus ? (
        <ActionRow
          icon="format-list-checks"
          title={t(`podcasts.opml.status.${importStatus}`)}
          subtitle={t('podcasts.opml.openReport')}
          onPress={() => navigation.navigate('OpmlImport')}
        />
      ) : null}
      {importStatus === 'running' ? null : (
        <ActionRow
          icon="file-import-outline"
          title={t('podcasts.opml.import')}
          subtitle={t('podcasts.opml.importHint')}
          onPress={() => dispatch(importOpmlFile())}
        />
      )}
      {fileErrorCode ? (
        <KcErrorText
          message={t(
            [`podcasts.opml.fileErrors.${fileErrorCode}`, 'podcasts.opml.fileErrors.unreadable'],
            LIMITS
          )}
          className="px-4 py-3"
        />
      ) : null}
      {followCount > 0 ? (
        <ActionRow
          icon="file-export-outline"
          title={t('podcasts.opml.export')}
          subtitle={t('podcasts.opml.exportHint', { count: followCount })}
          onPress={() => dispatch(exportOpmlFile())}
        />
      ) : null}
    </>
  )
}

function ActionRow({ icon, ...rowProps }) {
  return (
    <KcListRow
      titleLineCount={2}
      subtitleLineCount={6}
      leading={<KcRowBadge icon={icon} />}
      accessory={<KcIcon name="chevron-right" />}
      {...rowProps}
    />
  )
}
