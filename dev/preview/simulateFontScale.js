import { Dimensions } from 'react-native'

const SCALED_PROPERTIES = ['font-size', 'line-height']
// react-native-web gives `dir` to the outermost Text of a paragraph and to every TextInput.
const TEXT_SELECTOR = '#root [dir]'

// react-native-web drops `allowFontScaling` and `maxFontSizeMultiplier` before they reach the DOM.
function getMaximumScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'))
  let fiber = element[fiberKey].return
  while (fiber && typeof fiber.type !== 'string') {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier
    fiber = fiber.return
  }
  return Infinity
}

function measureText(element, fontScale) {
  const scale = Math.min(fontScale, getMaximumScale(element))
  const style = getComputedStyle(element)
  return SCALED_PROPERTIES.map((name) => [name, parseFloat(style.getPropertyValue(name)) * scale])
}

/** Imitates the phone's text size setting, which react-native-web lacks. Call before rendering. */
export function simulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale })
  reportFontScale()
  Dimensions.addEventListener('change', reportFontScale)

  const scaledElements = new WeakSet()
  new MutationObserver(() => {
    const newElements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      (element) => !scaledElements.has(element)
    )
    // All sizes are read before any is written, because elements inherit them.
    const sizes = newElements.map((element) => measureText(element, fontScale))
    newElements.forEach((element, index) => {
      scaledElements.add(element)
      for (const [name, sizePx] of sizes[index]) element.style.setProperty(name, `${sizePx}px`)
    })
  }).observe(document.body, { childList: true, subtree: true })
}
