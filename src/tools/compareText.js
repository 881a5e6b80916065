/** Compares by code unit, because each localeCompare call crosses into platform code on Hermes. */
export const compareText = (first, second) => Number(first > second) - Number(first < second)
