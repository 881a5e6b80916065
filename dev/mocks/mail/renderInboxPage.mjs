const WEBSITE_LINK_PATH = '/sign-in/link?'

const escapeHtml = (text) => text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt()};`)

function renderLink(link, previewUrl) {
  return link.includes(WEBSITE_LINK_PATH)
    ? `<a href="${escapeHtml(link)}">Open the link on the website</a>`
    : `<a href="${previewUrl}?link=${encodeURIComponent(link)}">Open the link in the preview</a>`
}

function renderMessage({ to, subject, text, links, receivedAt }, previewUrl) {
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <p class="details">To ${escapeHtml(to.join(', '))} at ${receivedAt}</p>
    <pre>${escapeHtml(text)}</pre>
    ${links.length > 0 ? renderLink(links[0], previewUrl) : ''}
  </article>`
}

export function renderInboxPage(messages, previewUrl) {
  const articles = messages.toReversed().map((message) => renderMessage(message, previewUrl))
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="refresh" content="5">
<title>Development inbox</title>
<style>
  body { max-width: 44rem; margin: 2rem auto; padding: 0 1rem; font-family: system-ui; }
  article { padding: 1rem 0; border-top: 1px solid #ccc; }
  pre { white-space: pre-wrap; overflow-wrap: anywhere; }
  .details { color: #555; }
</style>
<h1>Development inbox</h1>
${articles.join('') || '<p>No mail yet. Sign in by email in the app, and the link arrives here.</p>'}
</html>`
}
