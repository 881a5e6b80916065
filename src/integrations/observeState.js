import { addListener } from '@reduxjs/toolkit'

/** Calls `handleChange` with the selected value now, and whenever its identity changes. */
export const observeState = (selector, handleChange) => (dispatch, getState) => {
  let previousValue = selector(getState())
  handleChange(previousValue)

  dispatch(
    addListener({
      predicate: (action, state) => selector(state) !== previousValue,
      effect() {
        previousValue = selector(getState())
        handleChange(previousValue)
      }
    })
  )
}
