import { shallowEqual } from 'react-redux'

/** Options for `createSelector`: a result with the same elements keeps its previous identity. */
export const SHALLOW_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } }
