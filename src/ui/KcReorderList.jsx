import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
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

import { shadows } from '../styles'

import { getAdjustableProps } from './accessibility'
import { KcIcon } from './KcIcon'

const NO_INDEX = -1
const AUTO_SCROLL_POINTS_PER_MS = 0.5
const SHIFT_DURATION_MS = 120

/**
 * A list whose rows, all of one height, are dragged by a handle. `renderRow(id, handle)` places the
 * handle, which screen readers use as an adjustable control. `getTitle(id)` names it.
 */
export function KcReorderList({ ids, renderRow, getTitle, onMove }) {
  const listRef = useAnimatedRef()
  const [listHeight, setListHeight] = useState(0)
  const [draggedId, setDraggedId] = useState(null)
  const scrollOffset = useSharedValue(0)
  const rowHeight = useSharedValue(0)
  const activeIndex = useSharedValue(NO_INDEX)
  const dragDistance = useSharedValue(0)
  const drag = { rowCount: ids.length, rowHeight, activeIndex, dragDistance, scrollOffset }

  const handleScroll = useAnimatedScrollHandler((event) => {
    // The dragged row stays under the finger while the list scrolls.
    if (activeIndex.get() !== NO_INDEX) {
      dragDistance.set(dragDistance.get() + event.contentOffset.y - scrollOffset.get())
    }
    scrollOffset.set(event.contentOffset.y)
  })

  function renderItem({ item: id, index }) {
    function moveRow(toIndex) {
      if (toIndex !== index && toIndex >= 0 && toIndex < ids.length) onMove({ id, toIndex })
      setDraggedId(null)
      activeIndex.set(NO_INDEX)
    }

    return (
      <ShiftingRow drag={drag} index={index}>
        {renderRow(
          id,
          <DragHandle
            drag={drag}
            index={index}
            title={getTitle(id)}
            onDragStart={() => setDraggedId(id)}
            onMove={moveRow}
          />
        )}
      </ShiftingRow>
    )
  }

  return (
    <View className="flex-1 overflow-hidden">
      <Animated.FlatList
        ref={listRef}
        data={ids}
        keyExtractor={(id) => id}
        renderItem={renderItem}
        indicatorStyle="white"
        removeClippedSubviews={false}
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onScroll={handleScroll}
      />
      {draggedId === null ? null : (
        <FloatingRow drag={drag} listRef={listRef} listHeight={listHeight}>
          {renderRow(draggedId, <HandleIcon />)}
        </FloatingRow>
      )}
    </View>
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

function getDraggedRowTop({ rowHeight, activeIndex, dragDistance, scrollOffset }) {
  'worklet'
  return activeIndex.get() * rowHeight.get() + dragDistance.get() - scrollOffset.get()
}

function ShiftingRow({ drag, index, children }) {
  const { rowHeight, activeIndex, dragDistance } = drag

  const animatedStyle = useAnimatedStyle(() => {
    const fromIndex = activeIndex.get()
    if (fromIndex === NO_INDEX) return { transform: [{ translateY: 0 }] }
    if (fromIndex === index) return { transform: [{ translateY: dragDistance.get() }] }

    const toIndex = getTargetIndex(drag)
    const movesDown = toIndex <= index && index < fromIndex
    const movesUp = fromIndex < index && index <= toIndex
    const shift = (Number(movesDown) - Number(movesUp)) * rowHeight.get()
    return { transform: [{ translateY: withTiming(shift, { duration: SHIFT_DURATION_MS }) }] }
  })

  return (
    <Animated.View
      style={animatedStyle}
      onLayout={(event) => rowHeight.set(event.nativeEvent.layout.height)}
    >
      {children}
    </Animated.View>
  )
}

// A copy of the dragged row, which also scrolls the list at its edges. A zIndex on the row itself
// would reinsert its native view, and that detaches the gesture.
function FloatingRow({ drag, listRef, listHeight, children }) {
  const { rowCount, rowHeight, activeIndex, scrollOffset } = drag

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const rowTop = getDraggedRowTop(drag)
    const direction = Number(rowTop > listHeight - rowHeight.get()) - Number(rowTop < 0)
    if (direction === 0 || activeIndex.get() === NO_INDEX) return

    const distance = direction * AUTO_SCROLL_POINTS_PER_MS * (timeSincePreviousFrame ?? 0)
    const maxOffset = Math.max(0, rowCount * rowHeight.get() - listHeight)
    scrollTo(listRef, 0, clamp(scrollOffset.get() + distance, 0, maxOffset), false)
  })

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: activeIndex.get() === NO_INDEX ? 0 : 1,
    transform: [{ translateY: getDraggedRowTop(drag) }]
  }))

  return (
    <Animated.View aria-hidden style={[styles.floatingRow, animatedStyle]}>
      {children}
    </Animated.View>
  )
}

function DragHandle({ drag, index, title, onDragStart, onMove }) {
  const { t } = useTranslation()
  const { rowCount, activeIndex, dragDistance } = drag

  const panGesture = usePanGesture({
    minDistance: 0,
    onActivate: () => {
      dragDistance.set(0)
      activeIndex.set(index)
      scheduleOnRN(onDragStart)
    },
    onUpdate: (event) => {
      dragDistance.set(dragDistance.get() + event.changeY)
    },
    onDeactivate: (event) => {
      scheduleOnRN(onMove, event.canceled ? index : getTargetIndex(drag))
    }
  })

  return (
    <GestureDetector gesture={panGesture}>
      <View
        {...getAdjustableProps((direction) => onMove(index - direction))}
        aria-label={t('general.reorder-a11y', { title })}
        aria-valuetext={t('general.listPosition-a11y', { position: index + 1, count: rowCount })}
      >
        <HandleIcon />
      </View>
    </GestureDetector>
  )
}

function HandleIcon() {
  return (
    <View className="h-12 w-11 items-center justify-center">
      <KcIcon name="drag-horizontal-variant" />
    </View>
  )
}

const styles = StyleSheet.create({
  floatingRow: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    boxShadow: shadows.floating,
    pointerEvents: 'none'
  }
})
