import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { selectNowPlaying, stepPreset } from '../../../store/player'
import { selectPresetStationIds } from '../../../store/presets'
import { shadows } from '../../../styles'
import { KcTuningWheel, useLayoutSize } from '../../../ui'
import { NowPlayingPlate, useDevice } from '../../components'

import { usePresetIndex } from './usePresetIndex'

const PLATE_TO_WHEEL_RATIO = 0.76
// The wheel's share of the row or the column.
const WHEEL_LENGTH_RATIO = 0.54

/** The dial plate and the tuning wheel, as large as the remaining space allows. */
export function TuningControls() {
  const [{ width, height }, handleLayout] = useLayoutSize()
  const rowWheelSize = Math.min(height, width * WHEEL_LENGTH_RATIO)
  const columnWheelSize = Math.min(width, height * WHEEL_LENGTH_RATIO)
  const wheelSize = Math.max(rowWheelSize, columnWheelSize)
  const plateSize = wheelSize * PLATE_TO_WHEEL_RATIO

  return (
    <View testID="tuning-controls" className="min-h-[92px] grow-[8]" onLayout={handleLayout}>
      {wheelSize > 0 ? (
        <View
          className={`absolute inset-0 items-center justify-around ${rowWheelSize >= columnWheelSize ? 'flex-row' : ''}`}
        >
          <View className="rounded-full" style={{ boxShadow: shadows.control }}>
            <NowPlayingPlate size={plateSize} />
          </View>
          <PresetWheel size={wheelSize} />
        </View>
      ) : null}
    </View>
  )
}

function PresetWheel({ size }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const { haptics } = useDevice()
  const hasPresets = useSelector((state) => selectPresetStationIds(state).length > 0)
  const title = useSelector((state) => selectNowPlaying(state)?.title)
  const presetIndex = usePresetIndex()

  function getValueText() {
    if (!hasPresets) return t('receiver.noPresets')
    if (presetIndex < 0) return t('receiver.notOnPreset-a11y')
    return t('receiver.preset-a11y', { number: presetIndex + 1, name: title })
  }

  function handleStep(stepCount) {
    haptics.playTick()
    dispatch(stepPreset(stepCount))
  }

  return (
    <KcTuningWheel
      size={size}
      label={t('receiver.wheel-a11y')}
      valueText={getValueText()}
      onStep={handleStep}
    />
  )
}
