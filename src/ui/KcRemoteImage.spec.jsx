import { fireEvent, render, screen } from '@testing-library/react-native'

import { RemoteImagesAllowedContext } from './contexts'
import { KcRemoteImage } from './KcRemoteImage'

const LOGO_URL = 'https://logos.example.com/first.png'

const createImage = (uri, isAllowed = true) => (
  <RemoteImagesAllowedContext value={isAllowed}>
    <KcRemoteImage uri={uri} />
  </RemoteImagesAllowedContext>
)

const queryImage = () => screen.queryByTestId('remote-image', { includeHiddenElements: true })
const simulateLoad = (width) =>
  fireEvent(queryImage(), 'load', { nativeEvent: { source: { width } } })
const getOpacity = () => screen.toJSON().props.style.opacity

describe('KcRemoteImage', () => {
  it('stays transparent when the image fails to decode', () => {
    render(createImage(LOGO_URL))

    fireEvent(queryImage(), 'error')

    expect(getOpacity()).toBe(0)
  })

  it('appears once the image has decoded', () => {
    render(createImage(LOGO_URL))

    simulateLoad(256)

    expect(getOpacity()).toBe(1)
  })

  it('stays transparent for an image of one pixel', () => {
    render(createImage(LOGO_URL))

    simulateLoad(1)

    expect(getOpacity()).toBe(0)
  })

  it("hides the previous station's logo until the next has decoded", () => {
    render(createImage(LOGO_URL))
    simulateLoad(256)

    screen.rerender(createImage('https://logos.example.com/second.png'))

    expect(getOpacity()).toBe(0)
  })

  it('requests no remote image in airplane mode', () => {
    render(createImage(LOGO_URL, false))

    expect(queryImage()).toBeNull()
  })

  it('loads a local file in airplane mode', () => {
    render(createImage('file:///downloads/artwork.jpg', false))

    expect(queryImage()).not.toBeNull()
  })
})
