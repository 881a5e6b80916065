import { findReleaseProblems, formatXcodeSettings } from './buildSettings.mjs'

const releaseSettings = { API_URL: 'https://api.example.com', PUBLIC_URL: 'https://example.com' }

describe('findReleaseProblems', () => {
  it('accepts https addresses', () => {
    expect(findReleaseProblems(releaseSettings)).toEqual([])
  })

  it.each(['http://api.example.com', 'api.example.com', '', undefined])(
    'refuses API_URL=%s',
    (apiUrl) => {
      expect(findReleaseProblems({ ...releaseSettings, API_URL: apiUrl })).toEqual([
        expect.stringContaining('API_URL=')
      ])
    }
  )
})

describe('formatXcodeSettings', () => {
  it('takes the host of PUBLIC_URL for universal links', () => {
    const text = formatXcodeSettings({ PUBLIC_URL: 'https://radio.example.com:8443/' }, '1.0.0')

    expect(text).toContain('PUBLIC_HOST = radio.example.com\n')
  })

  it("reverses Google's client id into a URL scheme", () => {
    const settings = { GOOGLE_IOS_CLIENT_ID: '12-ab.apps.googleusercontent.com' }

    expect(formatXcodeSettings(settings, '1.0.0')).toContain(
      'GOOGLE_URL_SCHEME = com.googleusercontent.apps.12-ab\n'
    )
  })

  it('gives a valid URL scheme when Google sign-in is not configured', () => {
    expect(formatXcodeSettings({ GOOGLE_IOS_CLIENT_ID: '' }, '1.0.0')).toMatch(
      /^GOOGLE_URL_SCHEME = [a-z]/m
    )
  })
})
