import { expect } from '@playwright/test'

// Runs in the page. Returns the HTML of each visible control that lacks a role or a label.
function findInaccessibleControls() {
  const CONTROL_SELECTOR =
    '[tabindex="0"], a[href], button, input, textarea, [role=button], [role=checkbox], ' +
    '[role=link], [role=menuitem], [role=radio], [role=slider], [role=switch], [role=tab]'

  const isExposed = (control) =>
    control.offsetWidth > 0 && control.offsetHeight > 0 && !control.closest('[aria-hidden=true]')
  const hasRole = (control) => control.matches('[role], a, button, input, textarea')
  // Icons are private-use characters, which are neither letters nor digits.
  const hasLabel = (control) =>
    control.matches('[aria-labelledby]') ||
    /[\p{L}\p{N}]/u.test(control.getAttribute('aria-label') ?? control.innerText)

  return [...document.querySelectorAll(CONTROL_SELECTOR)]
    .filter((control) => isExposed(control) && !(hasRole(control) && hasLabel(control)))
    .map((control) => control.outerHTML.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200))
}

/** Fails the test, without stopping it, if a visible control lacks a role or a label. */
export async function expectAccessibleControls(page, description) {
  const controls = await page.evaluate(findInaccessibleControls)
  expect.soft(controls, `controls without a role or label in ${description}`).toEqual([])
}
