import { expect } from '@playwright/test'

import { queryDatabase } from '../../dev/stack/database.mjs'

import { LISTENER_EMAIL } from './account'
import { getUtcDate } from './brief'
import { getButton } from './radio'

export const getLink = (scope, name) => scope.getByRole('link', { name, exact: true })

/** On the sign-in form. Returns the link in the mail. */
export async function requestWebsiteLink(page, mailServer, email = LISTENER_EMAIL) {
  await page.getByLabel('Email address').fill(email)
  await getButton(page, 'Email me a link').click()
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()
  return mailServer.listMessages(email).at(-1).links[0]
}

/** Ends on the account page. */
export async function signInOnWebsite(page, stack, email = LISTENER_EMAIL) {
  await page.goto(`${stack.publicUrl}/sign-in`)
  await page.goto(await requestWebsiteLink(page, stack.mockServers.mailServer, email))
  await getButton(page, 'Yes, sign me in').click()
  await expect(getButton(page, 'Sign out')).toBeVisible()
}

export async function submitDeletion(page, confirmation) {
  await page.getByLabel('Type “DELETE” to confirm').fill(confirmation)
  await getButton(page, 'Delete my account').click()
}

/**
 * Stores the stories of today's edition, in another order, as the edition of an earlier day, and
 * returns its URL. `textOnlyOrders` are the numbers of the stories that get no audio.
 */
export async function insertEarlierEdition(stack, { dayOffset, textOnlyOrders = [] }) {
  const date = getUtcDate(dayOffset)
  await queryDatabase(
    stack.databaseUrl,
    `WITH edition AS (INSERT INTO brief_editions VALUES ($1::text::date, ($1 || 'T05:00Z')::timestamptz)),
     story AS (
       SELECT *, row_number() OVER (ORDER BY story_order <= -$2::int, story_order) AS new_order
       FROM brief_stories WHERE edition_date = (SELECT max(date) FROM brief_editions))
     INSERT INTO brief_stories
     SELECT $1 || '-' || new_order, $1::date, new_order, headline, summary_text, source_name, source_url,
       duration_sec, reports, CASE WHEN new_order <> ALL ($3::int[]) THEN audio END
     FROM story`,
    [date, dayOffset, textOnlyOrders]
  )
  return `${stack.publicUrl}/editions/${date}`
}

/** Plays the last second of the current story. */
export async function seekStoryNearEnd(page, order) {
  const scrubber = page.getByRole('slider', { name: `Position in story ${order}` })
  await scrubber.fill(String((await scrubber.getAttribute('max')) - 1))
}

export async function expectStoryPlaying(page, order) {
  await expect(getButton(page, `Pause story ${order}`)).toContainText(/^\s*(?!0:00)\d+:\d+ \//)
}
