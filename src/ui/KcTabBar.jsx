import { useEffect, useRef } from 'react'
import { Pressable, ScrollView, View } from 'react-native'

import { KcText } from './KcText'

// Leaves part of the previous tab visible, which shows that the bar scrolls.
const SELECTED_TAB_OFFSET = 150

/** A scrolling row of text tabs. `tabs` are `{ id, title }`. */
export function KcTabBar({ tabs, selectedId, onSelect }) {
  const scrollViewRef = useRef(null)
  const tabOffsetsRef = useRef({})

  useEffect(() => {
    const tabOffset = tabOffsetsRef.current[selectedId] ?? 0
    scrollViewRef.current.scrollTo({ x: Math.max(0, tabOffset - SELECTED_TAB_OFFSET) })
  }, [selectedId])

  return (
    <View className="border-b border-divider">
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
              onLayout={(event) => {
                tabOffsetsRef.current[id] = event.nativeEvent.layout.x
              }}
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
