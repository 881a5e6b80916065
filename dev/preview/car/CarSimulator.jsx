import { useEffect, useState, useSyncExternalStore } from 'react'
import { ScrollView, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectNowPlaying } from '../../../src/store/player'
import { KcButton, KcDialPlate, KcIcon, KcListRow, KcTabBar, KcText } from '../../../src/ui'

import { VoiceSimulator } from './VoiceSimulator'

// The smallest display that CarPlay supports.
const LIMITS = { maxRowCount: 12, maxDepth: 4 }

/** Displays the browse tree through `device.carDisplay`, as the native car modules do. */
export function CarSimulator({ device: { carDisplay, voiceAssistant } }) {
  const [tabs, setTabs] = useState([])
  const [listIds, setListIds] = useState([])
  const [list, setList] = useState(null)
  const [errorMessage, setErrorMessage] = useState(null)
  const refreshCount = useSyncExternalStore(
    carDisplay.subscribeToRefresh,
    carDisplay.getRefreshCount
  )
  const listId = listIds.at(-1)

  useEffect(() => {
    carDisplay.simulateConnection(true)
    carDisplay.simulateTabsRequest().then((loadedTabs) => {
      setTabs(loadedTabs)
      setListIds([loadedTabs[0].id])
    })
  }, [carDisplay])

  useEffect(() => {
    if (!listId) return

    let isCurrent = true
    carDisplay
      .simulateListRequest(listId, LIMITS)
      .then((loadedList) => isCurrent && setList(loadedList))
    return () => {
      isCurrent = false
    }
  }, [carDisplay, listId, refreshCount])

  async function handleRowPress({ kind, id }) {
    if (kind === 'list') setListIds([...listIds, id])
    if (kind === 'page') setListIds([...listIds.slice(0, -1), id])
    if (kind === 'item') setErrorMessage((await carDisplay.simulateItemTap(id)).errorMessage)
  }

  return (
    <View testID="car" className="flex-1 border-l-4 border-slot bg-panel">
      <KcTabBar tabs={tabs} selectedId={listIds[0]} onSelect={(id) => setListIds([id])} />
      {listIds.length > 1 ? (
        <KcButton
          variant="text"
          icon="chevron-left"
          title={list.title}
          className="self-start"
          onPress={() => setListIds(listIds.slice(0, -1))}
        />
      ) : null}
      <ScrollView>
        {list?.sections.map((section, index) => (
          <CarSection key={index} section={section} onRowPress={handleRowPress} />
        ))}
      </ScrollView>
      <CarNowPlaying carDisplay={carDisplay} errorMessage={errorMessage} />
      <VoiceSimulator voiceAssistant={voiceAssistant} />
    </View>
  )
}

function CarSection({ section: { title, rows }, onRowPress }) {
  return (
    <View>
      {title ? (
        <KcText variant="overline" tone="overline" className="px-4 pt-3">
          {title}
        </KcText>
      ) : null}
      {rows.map((row) => (
        <KcListRow
          key={row.id}
          title={row.title}
          subtitle={row.subtitle}
          isActive={row.isPlaying}
          isDimmed={row.kind === 'message'}
          leading={row.artwork && <KcDialPlate id={row.id} initials={row.artwork.initials} />}
          accessory={row.kind === 'list' ? <KcIcon name="chevron-right" /> : null}
          onPress={row.kind === 'message' ? undefined : () => onRowPress(row)}
        />
      ))}
    </View>
  )
}

function CarNowPlaying({ carDisplay, errorMessage }) {
  const nowPlaying = useSelector(selectNowPlaying)
  const buttons = useSyncExternalStore(
    carDisplay.subscribeToNowPlayingButtons,
    carDisplay.getNowPlayingButtons
  )

  return (
    <View
      testID="car-now-playing"
      className="min-h-[62px] flex-row items-center gap-3 bg-field px-4"
    >
      <KcText
        variant="label"
        tone={errorMessage ? 'danger' : 'glow'}
        numberOfLines={1}
        className="flex-1"
      >
        {errorMessage ?? nowPlaying?.title ?? 'Nothing is playing'}
      </KcText>
      {buttons.map(({ id, title }) => (
        <KcButton
          key={id}
          variant="secondary"
          title={title}
          onPress={() => carDisplay.simulateButtonPress(id)}
        />
      ))}
    </View>
  )
}
