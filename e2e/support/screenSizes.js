const STATUS_AND_HOME_BARS = { top: 24, bottom: 20 }

// Points, with the safe-area insets of a typical device of that size.
export const SCREEN_SIZES = {
  smallPhone: { width: 320, height: 568, insets: { top: 20 } },
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  // The part of the phone's screen that an open keyboard leaves.
  phoneKeyboard: { width: 390, height: 508, insets: { top: 47 } },
  phoneLandscape: { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
  tabletPortrait: { width: 820, height: 1180, insets: STATUS_AND_HOME_BARS },
  tabletLandscape: { width: 1180, height: 820, insets: STATUS_AND_HOME_BARS },
  narrowWindow: { width: 320, height: 820, insets: STATUS_AND_HOME_BARS },
  foldClosed: { width: 344, height: 882, insets: STATUS_AND_HOME_BARS, posture: 'closed' },
  foldOpenSideways: {
    width: 841,
    height: 701,
    insets: STATUS_AND_HOME_BARS,
    posture: 'openSideways'
  },
  foldOpenUpright: {
    width: 701,
    height: 841,
    insets: STATUS_AND_HOME_BARS,
    posture: 'openUpright'
  },
  foldHalfFolded: { width: 701, height: 841, insets: STATUS_AND_HOME_BARS, posture: 'halfFolded' }
}

// An override lasts only as long as the DevTools session that set it.
const devToolsSessions = new WeakMap()

/** Gives the page the size, safe-area insets and fold posture of `SCREEN_SIZES[sizeName]`. */
export async function setScreenSize(page, sizeName) {
  const { width, height, insets, posture = 'closed' } = SCREEN_SIZES[sizeName]
  if (!devToolsSessions.has(page)) {
    devToolsSessions.set(page, await page.context().newCDPSession(page))
  }
  await devToolsSessions.get(page).send('Emulation.setSafeAreaInsetsOverride', {
    insets: { top: 0, right: 0, bottom: 0, left: 0, ...insets }
  })
  await page.setViewportSize({ width, height })
  await page.evaluate((name) => window.kilocycle?.device.foldPosture.simulatePosture(name), posture)
}
