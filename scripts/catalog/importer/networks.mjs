import { countDistinctValues } from './grouping.mjs'

const MIN_NETWORK_CHANNEL_COUNT = 4
const MIN_GENERIC_LOGO_SITE_COUNT = 6

/** Gives a network's channels their full names, which cleaning reduced to the network's name. */
export function restoreChannelNames(listings) {
  const getNetworkKey = ({ name, siteName }) => `${siteName}|${name}`
  const channelCounts = countDistinctValues(
    listings,
    getNetworkKey,
    ({ channelName }) => channelName
  )

  return listings.map((listing) =>
    channelCounts.get(getNetworkKey(listing)) >= MIN_NETWORK_CHANNEL_COUNT
      ? { ...listing, name: listing.channelName }
      : listing
  )
}

/** Removes logos that unrelated stations share, such as those of hosting companies. */
export function removeGenericLogos(listings) {
  const siteCounts = countDistinctValues(
    listings,
    ({ logoUrl }) => logoUrl,
    ({ siteName, name }) => siteName ?? name
  )

  return listings.map((listing) =>
    siteCounts.get(listing.logoUrl) >= MIN_GENERIC_LOGO_SITE_COUNT
      ? { ...listing, logoUrl: null }
      : listing
  )
}
