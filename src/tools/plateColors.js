export const plateColors = ['#1F5F5B', '#9C3B25', '#27406B', '#7A5A16', '#5B2F4F', '#3D5A2A']

/** The background of an item without artwork. It depends only on `id`. */
export function getPlateColor(id) {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.codePointAt(0)) % 65521, 0)
  return plateColors[hash % plateColors.length]
}
