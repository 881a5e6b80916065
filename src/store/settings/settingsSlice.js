import { createSlice } from '@reduxjs/toolkit'
import { z } from 'zod'

const settingsSlice = createSlice({
  name: 'settings',
  initialState: { airplaneMode: false, speed: 1 },
  reducers: {
    toggleAirplaneMode(state) {
      state.airplaneMode = !state.airplaneMode
    },
    speedChanged(state, { payload: speed }) {
      state.speed = speed
    }
  }
})

export const { toggleAirplaneMode, speedChanged } = settingsSlice.actions

export const settingsPersistence = {
  isDeviceScoped: true,
  fields: { airplaneMode: z.boolean(), speed: z.number().positive() }
}

export const selectIsAirplaneModeOn = (state) => state.settings.airplaneMode
export const selectSpeed = (state) => state.settings.speed

export default settingsSlice.reducer
