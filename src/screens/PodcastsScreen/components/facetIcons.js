const ICON_BY_CATEGORY = {
  Arts: 'palette-outline',
  Business: 'chart-line',
  Comedy: 'emoticon-lol-outline',
  Education: 'school-outline',
  Fiction: 'book-open-page-variant-outline',
  Government: 'bank-outline',
  'Health & Fitness': 'heart-pulse',
  History: 'pillar',
  'Kids & Family': 'teddy-bear',
  Leisure: 'puzzle-outline',
  Music: 'music',
  News: 'newspaper-variant-outline',
  'Religion & Spirituality': 'candle',
  Science: 'flask-outline',
  'Society & Culture': 'account-group-outline',
  Sports: 'soccer',
  Technology: 'chip',
  'True Crime': 'fingerprint',
  'TV & Film': 'movie-open-outline'
}

export function getFacetIcon(field, name) {
  return field === 'region' ? 'earth' : (ICON_BY_CATEGORY[name] ?? 'podcast')
}
