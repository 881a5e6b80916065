import { countries } from 'countries-list'

const REGIONS_BY_CONTINENT = {
  AF: 'Africa',
  AN: 'Antarctica',
  AS: 'Asia',
  EU: 'Europe',
  NA: 'Caribbean',
  OC: 'Oceania',
  SA: 'South America'
}

// Countries whose region differs from the default for their continent.
const COUNTRY_CODES_BY_REGION = {
  Asia: ['TL'],
  'Central America': ['BZ', 'CR', 'GT', 'HN', 'NI', 'PA', 'SV'],
  Europe: ['CY', 'RU'],
  'Middle East': [
    'AE',
    'BH',
    'IL',
    'IQ',
    'IR',
    'JO',
    'KW',
    'LB',
    'OM',
    'PS',
    'QA',
    'SA',
    'SY',
    'TR',
    'YE'
  ],
  'North America': ['BM', 'CA', 'GL', 'MX', 'PM', 'US']
}

/** Returns the Station.region of an ISO 3166-1 code, or null when the code is not a country. */
export function getRegion(countryCode) {
  if (!Object.hasOwn(countries, countryCode)) return null

  const override = Object.keys(COUNTRY_CODES_BY_REGION).find((region) =>
    COUNTRY_CODES_BY_REGION[region].includes(countryCode)
  )
  return override ?? REGIONS_BY_CONTINENT[countries[countryCode].continent]
}
