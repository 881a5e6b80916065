import { render, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { KcErrorText } from './KcErrorText'

describe('KcErrorText', () => {
  it('announces each message once', () => {
    render(<KcErrorText message="Enter a name." />)
    screen.rerender(<KcErrorText message="Enter a name." />)
    screen.rerender(<KcErrorText message="The name is too long." />)

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Enter a name.'],
      ['The name is too long.']
    ])
  })
})
