import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectOpmlImport } from '../../store/opml'
import { KcList, KcListRow, KcText } from '../../ui'
import { ListScreen } from '../components'
import { formatFeedError } from '../components/podcasts'

import { ImportSummary } from './components/ImportSummary'

/** The progress of the current OPML import, and the feeds that it could not add. */
export default function OpmlImportScreen() {
  const { t } = useTranslation()
  const failures = useSelector((state) => selectOpmlImport(state)?.failures)

  return (
    <ListScreen title={t('podcasts.opml.title')}>
      <KcList
        testID="import-failures"
        data={failures}
        keyExtractor={(failure) => failure.feedUrl}
        renderItem={({ item }) => <FailureRow failure={item} />}
        ListHeaderComponent={ImportSummary}
      />
    </ListScreen>
  )
}

function FailureRow({ failure: { title, feedUrl, errorCode } }) {
  return (
    <KcListRow title={title || feedUrl} titleLineCount={2} subtitle={title ? feedUrl : undefined}>
      <KcText variant="caption" tone="danger">
        {formatFeedError(errorCode)}
      </KcText>
    </KcListRow>
  )
}
