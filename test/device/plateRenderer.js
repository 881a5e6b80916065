export function createFakePlateRenderer() {
  const plateRenderer = {
    renderedPlates: [],
    async renderPlate(plate) {
      plateRenderer.renderedPlates.push(plate)
      return `file:///cache/artwork/${encodeURIComponent(plate.logoUrl ?? plate.initials)}.png`
    }
  }
  return plateRenderer
}
