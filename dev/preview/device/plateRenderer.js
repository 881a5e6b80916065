const SIZE = 256

/** Draws the initials only: a canvas cannot export a logo from another origin. */
export function createPreviewPlateRenderer() {
  return {
    async renderPlate({ initials, color }) {
      const canvas = Object.assign(document.createElement('canvas'), { width: SIZE, height: SIZE })
      const context = canvas.getContext('2d')

      context.fillStyle = color
      context.fillRect(0, 0, SIZE, SIZE)
      context.fillStyle = '#F3E9D6'
      context.font = `${SIZE / 3}px Michroma-Regular, sans-serif`
      context.textAlign = 'center'
      context.textBaseline = 'middle'
      context.fillText(initials, SIZE / 2, SIZE / 2)
      return canvas.toDataURL()
    }
  }
}
