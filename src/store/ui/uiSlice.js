import { createSlice, nanoid } from '@reduxjs/toolkit'

import { profileCleared } from '../records'

const addId = (payload) => ({ payload: { ...payload, id: nanoid() } })

const uiSlice = createSlice({
  name: 'ui',
  initialState: { notice: null, navigationRequest: null, voiceChoice: null },
  reducers: {
    /** Takes `{ messageKey, values?, action?: { labelKey, action } }`; `action` is a plain action. */
    showNotice: {
      prepare: addId,
      reducer(state, { payload: notice }) {
        state.notice = notice
      }
    },
    noticeDismissed(state, { payload: noticeId }) {
      if (state.notice?.id === noticeId) state.notice = null
    },
    /** Takes `{ name, params? }`. The request waits until a navigator is mounted. */
    requestNavigation: {
      prepare: addId,
      reducer(state, { payload: request }) {
        state.navigationRequest = request
      }
    },
    navigationHandled(state) {
      state.navigationRequest = null
    },
    /** Takes the `{ target, title, subtitle }` matches of a spoken name. */
    voiceChoiceOffered(state, { payload: matches }) {
      state.voiceChoice = matches
    },
    voiceChoiceClosed(state) {
      state.voiceChoice = null
    }
  },
  // An Undo action or a match can carry a record of the account that is leaving.
  extraReducers: (builder) =>
    builder.addCase(profileCleared, (state) => {
      state.notice = null
      state.voiceChoice = null
    })
})

export const {
  showNotice,
  noticeDismissed,
  requestNavigation,
  navigationHandled,
  voiceChoiceOffered,
  voiceChoiceClosed
} = uiSlice.actions

export const selectNotice = (state) => state.ui.notice
export const selectNavigationRequest = (state) => state.ui.navigationRequest
export const selectVoiceChoice = (state) => state.ui.voiceChoice

export default uiSlice.reducer
