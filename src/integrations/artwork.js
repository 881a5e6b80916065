import { getInitials } from '../catalog'
import { getPlateColor } from '../tools/plateColors'

/**
 * Describes a picture for native code to draw. Native code downloads the image itself, so a remote
 * URL is left out while the network is not allowed.
 *
 * @returns {import('../device/plateRenderer').Artwork}
 */
export function describeArtwork({ style, id, title, imageUrl }, isNetworkAllowed) {
  const isUsable = Boolean(imageUrl) && (isNetworkAllowed || imageUrl.startsWith('file:'))

  return {
    style,
    initials: getInitials(title),
    color: getPlateColor(id),
    imageUrl: isUsable ? imageUrl : null
  }
}

export const describeStationArtwork = ({ id, name, logoUrl }, isNetworkAllowed) =>
  describeArtwork({ style: 'plate', id, title: name, imageUrl: logoUrl }, isNetworkAllowed)

export const describeShowArtwork = ({ id, title, artworkUrl }, isNetworkAllowed) =>
  describeArtwork({ style: 'cover', id, title, imageUrl: artworkUrl }, isNetworkAllowed)
