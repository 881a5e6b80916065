import { createContext, useContext, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { KcIcon } from './KcIcon'

const NO_INDEX = -1
const AUTO_SCROLL_STEP = 8
const SHIFT_DURATION_MS = 120
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

const DragContext = createContext(null)

/**
 * A list whose rows, all of one height, are dragged by a handle. `renderRow(id, handle, index)`
 * places the handle, which screen readers use as an adjustable control. `getTitle(id)` names it.
 */
export function KcReorderList({ ids, renderRow, getTitle, onMove }) {
  const listRef = useAnimatedRef()
  const [listHeight, setListHeight] = useState(0)
  const scrollOffset = useSharedValue(0)
  const rowHeight = useSharedValue(0)
  const activeIndex = useSharedValue(NO_INDEX)
  const dragDistance = useSharedValue(0)
  const rowCount = ids.length

  const handleScroll = useAnimatedScrollHandler((event) => {
    // The dragged row stays under the finger while the list scrolls.
    if (activeIndex.get() !== NO_INDEX) {
      dragDistance.set(dragDistance.get() + event.contentOffset.y - scrollOffset.get())
    }
    scrollOffset.set(event.contentOffset.y)
  })

  useFrameCallback(() => {
    if (activeIndex.get() === NO_INDEX) return

    const rowTop = activeIndex.get() * rowHeight.get() + dragDistance.get() - scrollOffset.get()
    const direction = Number(rowTop > listHeight - rowHeight.get()) - Number(rowTop < 0)
    const maxOffset = Math.max(0, rowCount * rowHeight.get() - listHeight)
    const offset = clamp(scrollOffset.get() + direction * AUTO_SCROLL_STEP, 0, maxOffset)
    if (direction !== 0) scrollTo(listRef, 0, offset, false)
  })

  return (
    <DragContext value={{ rowCount, rowHeight, activeIndex, dragDistance }}>
      <Animated.FlatList
        ref={listRef}
        data={ids}
        keyExtractor={(id) => id}
        removeClippedSubviews={false}
        CellRendererComponent={DraggableCell}
        renderItem={({ item: id, index }) =>
          renderRow(
            id,
            <DragHandle
              title={getTitle(id)}
              index={index}
              onMove={(toIndex) => onMove({ id, toIndex })}
            />,
            index
          )
        }
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onScroll={handleScroll}
      />
    </DragContext>
  )
}

function getTargetIndex({ rowCount, rowHeight, activeIndex, dragDistance }) {
  'worklet'
  return clamp(
    activeIndex.get() + Math.round(dragDistance.get() / rowHeight.get()),
    0,
    rowCount - 1
  )
}

function DraggableCell({ index, onLayout, children }) {
  const drag = useContext(DragContext)
  const { rowHeight, activeIndex, dragDistance } = drag

  const animatedStyle = useAnimatedStyle(() => {
    const fromIndex = activeIndex.get()
    if (fromIndex === NO_INDEX) return { zIndex: 0, transform: [{ translateY: 0 }] }
    if (fromIndex === index) return { zIndex: 1, transform: [{ translateY: dragDistance.get() }] }

    const toIndex = getTargetIndex(drag)
    const movesDown = toIndex <= index && index < fromIndex
    const movesUp = fromIndex < index && index <= toIndex
    const shift = (Number(movesDown) - Number(movesUp)) * rowHeight.get()
    return {
      zIndex: 0,
      transform: [{ translateY: withTiming(shift, { duration: SHIFT_DURATION_MS }) }]
    }
  })

  function handleLayout(event) {
    rowHeight.set(event.nativeEvent.layout.height)
    onLayout?.(event)
  }

  return (
    <Animated.View style={animatedStyle} onLayout={handleLayout}>
      {children}
    </Animated.View>
  )
}

function DragHandle({ title, index, onMove }) {
  const { t } = useTranslation()
  const drag = useContext(DragContext)
  const { rowCount, activeIndex, dragDistance } = drag

  function moveRow(toIndex) {
    if (toIndex !== index && toIndex >= 0 && toIndex < rowCount) onMove(toIndex)
    activeIndex.set(NO_INDEX)
  }

  const panGesture = usePanGesture({
    minDistance: 0,
    onActivate: () => {
      dragDistance.set(0)
      activeIndex.set(index)
    },
    onUpdate: (event) => {
      dragDistance.set(dragDistance.get() + event.changeY)
    },
    onDeactivate: (event) => {
      scheduleOnRN(moveRow, event.canceled ? index : getTargetIndex(drag))
    }
  })

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="slider"
        aria-label={t('general.reorder-a11y', { title })}
        aria-valuetext={t('general.listPosition-a11y', { position: index + 1, count: rowCount })}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveRow(index + (nativeEvent.actionName === 'increment' ? -1 : 1))
        }
        className="h-12 w-11 items-center justify-center"
      >
        <KcIcon name="drag-horizontal-variant" />
      </View>
    </GestureDetector>
  )
}
