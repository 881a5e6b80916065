import { KilocycleIntegrations } from 'kilocycle-integrations'

/**
 * Describes a picture that native code draws for the lock screen, the car and the widgets.
 *
 * @typedef {object} Artwork
 * @property {'plate' | 'cover'} style A station's dial plate, or a show's square cover.
 * @property {string} initials Drawn when `imageUrl` is null or does not decode.
 * @property {string} color The background of the initials, as #RRGGBB.
 * @property {string | null} imageUrl An http, https or file URL. An http or https URL causes a
 *   download, so pass null in its place while network use is not allowed.
 */

/**
 * @typedef {object} PlateRenderer
 * @property {(plate: { initials: string, color: string, logoUrl: string | null }) =>
 *   Promise<string>} renderPlate Resolves the URI of a square PNG cache file. With a null `logoUrl`
 *   it uses no network. Otherwise it can take 8 s, and draws the initials when the logo fails.
 */

/** @returns {PlateRenderer} */
export function createPlateRenderer() {
  return {
    renderPlate: ({ initials, color, logoUrl }) =>
      renderArtwork(
        { style: 'plate', initials, color, imageUrl: logoUrl ?? null },
        { isDownloadAllowed: true }
      )
  }
}

/** @param {Artwork} artwork */
export function renderArtwork(artwork, { isDownloadAllowed }) {
  return KilocycleIntegrations.renderArtwork(JSON.stringify(artwork), isDownloadAllowed)
}
