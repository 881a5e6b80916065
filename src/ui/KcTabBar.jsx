import { useEffect, useRef, useState } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { KcText } from './KcText'

/** A scrolling row of text tabs, which centers the selected one. `tabs` are `{ id, title }`. */
export function KcTabBar({ tabs, selectedId, onSelect }) {
  const scrollViewRef = useRef(null)
  const [barWidth, setBarWidth] = useState(0)
  const [tabCenters, setTabCenters] = useState({})
  const selectedCenter = tabCenters[selectedId] ?? 0

  useEffect(() => {
    if (barWidth > 0)
      scrollViewRef.current.scrollTo({ x: Math.max(0, selectedCenter - barWidth / 2) })
  }, [barWidth, selectedCenter])

  return (
    <View
      className="border-b border-divider"
      onLayout={(event) => setBarWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" className="flex-row px-[5px]">
          {tabs.map(({ id, title }) => (
            <Pressable
              key={id}
              role="tab"
              aria-label={title}
              aria-selected={id === selectedId}
              className="min-h-[46px] justify-end px-[11px] active:opacity-60"
              onLayout={({ nativeEvent: { layout } }) =>
                setTabCenters((centers) => ({ ...centers, [id]: layout.x + layout.width / 2 }))
              }
              onPress={() => onSelect(id)}
            >
              <KcText
                variant="label"
                tone={id === selectedId ? 'amber' : 'secondary'}
                className="py-2.5"
              >
                {title}
              </KcText>
              <View className={`h-[3px] rounded-t-sm ${id === selectedId ? 'bg-amber' : ''}`} />
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}
