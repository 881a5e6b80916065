/* The faceplate: the receiver above the reading panel on a phone, and beside it on a desktop. */

:root {
  --faceplate-width: 78rem;
  --faceplate-inset: 1rem;
  --panel-inset: 1.125rem;
  --overline: #c98a32;
  --error: #ff8a6b;
  --number-font: 'Michroma', system-ui, sans-serif;
  --engraved-shadow: 0 1px rgb(255 255 255 / 55%);
  color-scheme: dark;
}

[hidden] {
  display: none !important;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

.faceplate {
  display: grid;
  grid-template: auto 1fr auto / minmax(0, 1fr);
  padding: 1.125rem calc(10px + var(--faceplate-inset)) 0;
  /* With `hidden`, the sticky receiver would scroll away. */
  overflow: clip;
}

.masthead {
  gap: 0.875rem;
  margin-bottom: 1rem;
}

main {
  grid-template: auto 1fr / minmax(0, 1fr);
}

.site-keys {
  flex: 1 0 100%;
}

.key {
  padding: 0.5rem 0.25rem;
  font-size: 0.875rem;
}

.key::before {
  margin-bottom: 0.3125rem;
}

.key[aria-current] {
  margin-top: 3px;
  border-bottom-width: 3px;
  background: linear-gradient(#a3987e, #dfd4b9 40%);
}

.key[aria-current]::before {
  background: #ffae2e;
  box-shadow:
    0 0 0 1px #b8620f,
    0 0 8px #ffae2e;
}

.receiver {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}

.receiver .dial {
  padding: 1rem 1.25rem;
}

.receiver .scale {
  height: 1.75rem;
  margin-top: 1.5rem;
}

.dial-status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.25rem 0.75rem;
}

.ai-note {
  color: var(--amber-secondary);
  font: 600 0.8125rem var(--label-font);
}

.dial .account-address {
  font-size: 1.5rem;
}

.counters {
  display: flex;
  gap: 2.5rem;
  margin-top: 1.25rem;
  padding: 0.75rem 0 0.25rem;
  border-top: 4px double rgb(232 165 70 / 55%);
  color: var(--amber-title);
  font: 600 0.8125rem var(--label-font);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.counters b {
  display: block;
  font: 1.5rem / 1.4 var(--number-font);
  letter-spacing: 0;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.75;
  vertical-align: -0.28em;
}

.icon .is-filled {
  fill: currentcolor;
  stroke: none;
}

.contents {
  display: none;
  overflow-y: auto;
  text-shadow: var(--engraved-shadow);
  scrollbar-color: #5f5849 transparent;
  scrollbar-width: thin;
}

.contents h2 {
  padding-block: 0.5rem;
  color: var(--engraved-label);
  font: 600 0.8125rem var(--label-font);
  letter-spacing: 0.16em;
  text-transform: uppercase;
}

.contents a {
  display: flex;
  align-items: baseline;
  gap: 0.75rem;
  min-height: 44px;
  padding-block: 0.6875rem;
  border-top: 1px solid rgb(38 33 26 / 25%);
  box-shadow: inset 0 1px rgb(255 255 255 / 45%);
  color: inherit;
  font: 600 1rem / 1.25 var(--label-font);
  outline-offset: -3px;
  text-decoration: none;
}

.contents a:hover span {
  text-decoration: underline;
}

.contents b {
  flex: 0 0 1.125rem;
  font: 0.8125rem var(--number-font);
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 2rem;
  padding-block: 0.5rem;
  font-size: 0.9375rem;
  text-shadow: var(--engraved-shadow);
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
}

.site-footer a {
  color: inherit;
  font: 600 0.875rem / 44px var(--label-font);
  letter-spacing: 0.12em;
  text-transform: uppercase;
  text-underline-offset: 0.3em;
}

@media (min-width: 34rem) {
  :root {
    --faceplate-inset: 1.5rem;
    --panel-inset: 2rem;
  }

  body {
    place-items: stretch center;
    padding: clamp(0rem, 10vw - 6rem, 1.5rem);
  }

  .site-keys {
    flex: 0 1 21rem;
  }
}

@media (min-width: 60rem) {
  :root {
    --panel-inset: clamp(2rem, 10vw - 4.25rem, 4rem);
  }

  main {
    grid-template: 1fr / 22.5rem minmax(0, 1fr);
    gap: var(--faceplate-inset);
  }

  .receiver {
    position: sticky;
    top: 1rem;
    max-height: calc(100dvh - 2rem);
  }

  .contents {
    display: block;
  }

  /* A loudspeaker grille fills the column where there is no table of contents. */
  .receiver:not(:has(.contents))::after {
    --hole: radial-gradient(circle, #3d362b 1.5px, transparent 2px);
    --hole-edge: radial-gradient(circle, rgb(255 255 255 / 70%) 1.5px, transparent 2px);
    content: '';
    flex: 1;
    margin-top: 0.5rem;
    background:
      var(--hole) 0 0 / 9px 9px round,
      var(--hole-edge) 0 1px / 9px 9px round;
  }
}

@media (prefers-reduced-motion: no-preference) {
  html {
    scroll-behavior: smooth;
  }
}
