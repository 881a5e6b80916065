import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'

import { selectIsSignedIn } from '../../../store/account'
import {
  RULE_COUNTS,
  saveDownloadRule,
  selectRuleEntry,
  stopDownloadRule
} from '../../../store/downloadRules'
import { getEpisodeListKey, selectEpisode, selectList, selectShow } from '../../../store/podcasts'
import { KcButton, KcPianoKey, KcPianoKeyRow, KcSheet, KcSwitchRow, KcText } from '../../../ui'

import { DownloadEstimate } from './DownloadEstimate'

const MODES = ['once', 'keepUpdated']
const DEFAULT_CHOICE = { count: 3, mode: 'once', wifiOnly: false }

/** Null until the Show page has loaded its list. */
function selectLatestEpisodes(state, showId) {
  const episodeIds = selectList(state, getEpisodeListKey(showId))?.ids
  if (!episodeIds) return null
  return episodeIds
    .slice(0, Math.max(...RULE_COUNTS))
    .flatMap((id) => selectEpisode(state, id) ?? [])
}

/** Appears once the show has loaded, and never for a guest. */
export function DownloadSheet({ showId, onDismiss }) {
  const isSignedIn = useSelector(selectIsSignedIn)
  const show = useSelector((state) => selectShow(state, showId))
  const rule = useSelector((state) => selectRuleEntry(state, showId)?.rule)

  return isSignedIn && show ? <RuleForm show={show} rule={rule} onDismiss={onDismiss} /> : null
}

/** `rule` is the show's keepUpdated rule, if it has one. */
function RuleForm({ show, rule, onDismiss }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const episodes = useSelector((state) => selectLatestEpisodes(state, show.id), shallowEqual)
  const [choice, setChoice] = useState({ ...DEFAULT_CHOICE, ...rule })
  const { count, mode, wifiOnly } = choice
  const updateChoice = (fields) => setChoice({ ...choice, ...fields })

  function dismissWith(action) {
    onDismiss()
    dispatch(action)
  }

  return (
    <KcSheet title={t('downloads.sheet.title')} subtitle={show.title} onDismiss={onDismiss}>
      <View className="gap-3 px-5 pt-2">
        <KeyGroup title={t('downloads.sheet.count')}>
          {RULE_COUNTS.map((option) => (
            <KcPianoKey
              key={option}
              role="radio"
              variant="label"
              title={`${option}`}
              aria-label={t('downloads.sheet.count-a11y', { count: option })}
              isLatched={option === count}
              onPress={() => updateChoice({ count: option })}
            />
          ))}
        </KeyGroup>
        <KeyGroup title={t('downloads.sheet.mode')} hint={t(`downloads.sheet.${mode}Hint`)}>
          {MODES.map((option) => (
            <KcPianoKey
              key={option}
              role="radio"
              variant="label"
              title={t(`downloads.sheet.${option}`)}
              isLatched={option === mode}
              onPress={() => updateChoice({ mode: option })}
            />
          ))}
        </KeyGroup>
        <KcSwitchRow
          title={t('downloads.sheet.wifiOnly')}
          description={t('downloads.sheet.wifiOnlyHint')}
          value={wifiOnly}
          onValueChange={(value) => updateChoice({ wifiOnly: value })}
        />
        <DownloadEstimate showId={show.id} episodes={episodes} count={count} mode={mode} />
        <KcButton
          title={t('downloads.sheet.confirm')}
          disabled={!episodes}
          onPress={() => dismissWith(saveDownloadRule({ show, episodes, count, mode, wifiOnly }))}
        />
        {rule ? (
          <KcButton
            variant="text"
            title={t('downloads.sheet.stop')}
            onPress={() => dismissWith(stopDownloadRule(show.id))}
          />
        ) : null}
      </View>
    </KcSheet>
  )
}

function KeyGroup({ title, hint, children }) {
  return (
    <View className="gap-2">
      <KcText variant="overline" tone="overline">
        {title}
      </KcText>
      <KcPianoKeyRow role="radiogroup" aria-label={title}>
        {children}
      </KcPianoKeyRow>
      {hint ? (
        <KcText variant="caption" tone="secondary">
          {hint}
        </KcText>
      ) : null}
    </View>
  )
}
