/* The app's receiver in CSS: a faceplate between walnut panels, a lit dial and piano keys. */

:root {
  --faceplate-width: 30rem;
  --panel: #16120e;
  --panel-divider: #272019;
  --panel-text: #f3e9d6;
  --panel-secondary: #a99c86;
  --engraved: #26211a;
  --engraved-label: #3d362b;
  --amber: #ffb648;
  --amber-title: #ffd89a;
  --amber-secondary: #e8a546;
  --needle: #ff5230;
  --label-font: 'Barlow Semi Condensed', system-ui, sans-serif;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  min-height: 100dvh;
  background: radial-gradient(circle at 50% 45%, #2a1d10, #0c0907 70%) fixed var(--panel);
  color: var(--engraved);
  font:
    1.0625rem / 1.45 'Barlow',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 3px solid var(--needle);
  outline-offset: 2px;
}

.faceplate {
  position: relative;
  padding: 1.75rem 26px 2rem;
  background:
    url('grain.png') 0 0 / 100% 1400px,
    linear-gradient(90deg, #b3ab98, #dcd5c3 22%, #efe9da 42%, #cfc7b4 68%, #b5ad9a);
}

.faceplate::before,
.faceplate::after {
  content: '';
  position: absolute;
  inset-block: 0;
  width: 10px;
  background: url('walnut.png') 0 0 / 100% auto #4a2b15;
  box-shadow: 0 0 3px rgb(0 0 0 / 70%);
}

.faceplate::before {
  left: 0;
}

.faceplate::after {
  right: 0;
}

@media (min-width: 34rem) {
  body {
    place-items: center;
    padding: 2rem;
  }

  .faceplate {
    width: min(100%, var(--faceplate-width));
    padding-inline: 2.25rem;
    overflow: hidden;
    border-radius: 14px;
    box-shadow: 0 2rem 5rem rgb(0 0 0 / 65%);
  }
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 1.25rem;
}

.wordmark {
  color: inherit;
  font:
    1.375rem / 1.3 'Michroma',
    system-ui,
    sans-serif;
  letter-spacing: 0.1em;
  text-decoration: none;
  text-shadow: 0 1px rgb(255 255 255 / 70%);
  text-transform: uppercase;
}

.wordmark small {
  display: block;
  color: var(--engraved-label);
  font: 600 0.6875rem / 1.5 var(--label-font);
  letter-spacing: 0.3em;
}

main {
  display: grid;
  gap: 1.25rem;
}

.dial {
  padding: 1.25rem 1.25rem 1.5rem;
  border: 4px solid transparent;
  border-radius: 14px;
  background:
    linear-gradient(110deg, rgb(255 255 255 / 6%) 38%, transparent 38.2%) padding-box,
    radial-gradient(90% 55% at 50% 108%, #b8620f, #5e2f08 45%, transparent) padding-box,
    linear-gradient(#0c0805, #1c1107) padding-box,
    linear-gradient(#5f5849, #a59d89, #c9c1ad, #fffaf0) border-box;
  box-shadow: inset 0 3px 10px #000;
  color: var(--amber-secondary);
}

.dial h1 {
  margin: 1rem 0 0.375rem;
  color: var(--amber-title);
  font: 600 1.875rem / 1.15 var(--label-font);
  text-shadow: 0 0 14px rgb(255 182 72 / 55%);
}

.indicator {
  color: var(--amber);
  font: 600 0.8125rem var(--label-font);
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.indicator::before {
  content: '';
  display: inline-block;
  width: 0.45em;
  height: 0.45em;
  margin: 0 0.6em 0.12em 0;
  border-radius: 50%;
  background: var(--needle);
  box-shadow: 0 0 8px var(--needle);
}

.scale {
  --tick: linear-gradient(90deg, var(--amber) 1px, transparent 1px);
  position: relative;
  height: 2.25rem;
  margin: 2.5rem -1.25rem 0.5rem;
  border-bottom: 4px double var(--amber-secondary);
  background:
    var(--tick) 32px 100% / 70px 22px repeat-x,
    var(--tick) 32px 100% / 35px 14px repeat-x,
    var(--tick) 32px 100% / 7px 8px repeat-x;
}

.scale::after {
  content: '';
  position: absolute;
  inset: -0.75rem auto -1rem 58%;
  width: 3px;
  border-radius: 2px;
  background: var(--needle);
  box-shadow: 0 0 10px var(--needle);
}

.keys {
  display: flex;
  gap: 3px;
  padding: 4px;
  border-radius: 8px;
  background: #120e0a;
  box-shadow: 0 1px rgb(255 255 255 / 80%);
}

.key {
  flex: 1;
  min-height: 44px;
  padding: 0.75rem 0.5rem 0.875rem;
  border: 0;
  border-bottom: 6px solid #a89d83;
  border-radius: 3px 3px 5px 5px;
  background: linear-gradient(#cfc5ac, #f7f0de 22%, #fbf6e8);
  color: var(--engraved);
  cursor: pointer;
  font: 600 1rem var(--label-font);
  letter-spacing: 0.1em;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
}

.key::before {
  content: '';
  display: block;
  width: 1.5rem;
  height: 4px;
  margin: 0 auto 0.625rem;
  border-radius: 2px;
  background: #6b6049;
}

.key.is-lit::before,
.key:hover::before {
  background: #ffae2e;
  box-shadow:
    0 0 0 1px #b8620f,
    0 0 8px #ffae2e;
}

.key:active {
  background: linear-gradient(#877d66, #dfd4b9);
  translate: 0 3px;
}

.note {
  color: var(--engraved-label);
  text-align: center;
  text-shadow: 0 1px rgb(255 255 255 / 55%);
  text-wrap: balance;
}
