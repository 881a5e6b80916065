/* The controls that player.js drives. Without scripts, each story has the browser's own player. */

.transport {
  display: flex;
  align-items: center;
  gap: 0.875rem;
}

.transport .button {
  flex: 1;
  box-shadow:
    inset 0 1px rgb(255 255 255 / 60%),
    0 0 0 2px #3d2a10,
    0 3px 6px rgb(0 0 0 / 40%);
}

.knob {
  display: grid;
  flex: none;
  place-items: center;
  width: 3.25rem;
  height: 3.25rem;
  padding: 0;
  border: 2px solid #3d362b;
  border-radius: 50%;
  background: repeating-conic-gradient(from 20deg, #faf5e8, #a59d89 45deg, #faf5e8 90deg);
  box-shadow:
    inset 0 1px 1px #fff,
    0 3px 5px rgb(0 0 0 / 40%);
  color: var(--engraved);
  cursor: pointer;
  font-size: 1.25rem;
}

.knob:active:enabled {
  filter: brightness(0.85);
  translate: 0 1px;
}

.knob:disabled {
  color: #857c69;
  cursor: default;
}

.icon-pause,
.is-playing .icon-play {
  display: none;
}

.is-playing .icon-pause {
  display: block;
}

.story-controls {
  display: flex;
  align-items: center;
  gap: 0.875rem;
  max-width: 39rem;
}

.story-toggle {
  display: flex;
  flex: none;
  align-items: center;
  gap: 0.75rem;
  padding: 0;
  border: 0;
  border-radius: 22px;
  background: none;
  color: var(--panel-text);
  cursor: pointer;
  font: 600 1rem var(--label-font);
  font-variant-numeric: tabular-nums;
}

.ring {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border: 1px solid #756a56;
  border-radius: 50%;
  color: var(--amber);
  font-size: 1.125rem;
}

.story-toggle:is(:hover, :active) .ring {
  border-color: var(--amber);
  background: rgb(255 182 72 / 12%);
}

.story .story-toggle.is-playing .ring {
  border-color: var(--amber);
  background: var(--amber);
  box-shadow: 0 0 14px rgb(255 182 72 / 50%);
  color: #1c1107;
}

.story.is-current {
  background: linear-gradient(90deg, rgb(255 182 72 / 11%), transparent 75%);
}

.story.is-current h2 {
  color: var(--amber-title);
}

.scrubber {
  display: none;
  flex: 1;
  min-width: 0;
  height: 44px;
  accent-color: var(--amber);
  cursor: pointer;
}

.is-current .scrubber {
  display: block;
}

.story .field-error {
  margin-top: 0.5rem;
}

.mini-player {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.5rem 0.75rem;
  background:
    url('/static/grain.png') 0 0 / 100% 1400px,
    linear-gradient(90deg, #b3ab98, #efe9da 42%, #b5ad9a);
  box-shadow: 0 -2px 10px rgb(0 0 0 / 60%);
}

.mini-player .dial {
  display: grid;
  flex: 1;
  min-width: 0;
  padding: 0.375rem 0.75rem;
  text-decoration: none;
}

.mini-player .row-title {
  overflow: hidden;
  color: var(--amber-title);
  font-size: 1.0625rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width < 60rem) {
  html:has(.mini-player:not([hidden])) {
    padding-bottom: 4.5rem;
    scroll-padding-bottom: 5rem;
  }
}

@media (min-width: 60rem), print {
  .mini-player {
    display: none;
  }
}

@media (scripting: none), print {
  .transport,
  .story-controls {
    display: none;
  }
}
