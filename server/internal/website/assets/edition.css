/* An edition: its dial and its stories. player.js sets --needle-ratio and .is-current. */

.dial.edition-dial {
  padding-bottom: 0.75rem;
}

.edition-dial h1 {
  margin: 0.875rem 0 0.125rem;
  font-size: 2.625rem;
  line-height: 1.1;
}

.edition-dial h1 small {
  display: block;
  color: var(--amber-secondary);
  font-size: 0.875rem;
  letter-spacing: 0.16em;
  line-height: 1.4;
  text-shadow: none;
  text-transform: uppercase;
}

.story-scale {
  position: relative;
  display: flex;
  margin-top: 1rem;
  border-bottom: 4px double var(--amber-secondary);
}

.story-scale a {
  --tick: linear-gradient(90deg, var(--amber) 1px, transparent 1px);
  flex: 1;
  height: 3.25rem;
  padding-left: 0.4375rem;
  background:
    linear-gradient(var(--amber) 0 0) 0 100% / 2px 22px no-repeat,
    var(--tick) 0 100% / 50% 14px repeat-x,
    var(--tick) 0 100% / calc(100% / 6) 8px repeat-x;
  color: var(--amber);
  font: 0.875rem / 2.25rem var(--number-font);
  text-decoration: none;
}

.story-scale a:hover {
  color: #fff3d6;
}

.story-scale::after {
  content: '';
  position: absolute;
  inset: 0.25rem auto -0.625rem calc(var(--needle-ratio, 0) * 100%);
  width: 3px;
  border-radius: 2px;
  background: var(--needle);
  box-shadow: 0 0 10px var(--needle);
  pointer-events: none;
}

.notice {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.875rem var(--panel-inset);
  background: rgb(255 182 72 / 11%);
  color: var(--amber-title);
  font-size: 1rem;
}

.notice a {
  display: inline-block;
}

.story {
  padding: 1.75rem var(--panel-inset) 1.25rem;
  border-bottom: 1px solid var(--panel-divider);
}

.story-number {
  margin-inline-end: 0.5rem;
  color: var(--amber);
  font: 0.9375rem var(--number-font);
}

.story h2 {
  margin-block: 0.375rem 0.875rem;
  text-wrap: pretty;
}

.story:first-of-type h2 {
  font-size: 2rem;
  line-height: 1.1;
}

.story-text {
  margin-top: 0.875rem;
  color: #e4d9c4;
  font-size: 1.125rem;
  line-height: 1.62;
}

.story-note {
  color: var(--panel-secondary);
  font-size: 0.9375rem;
}

.story audio {
  width: 100%;
}

.source-link {
  display: inline-flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 44px;
  margin-top: 0.375rem;
  font: 600 1rem var(--label-font);
  text-decoration: none;
}

.source-link:hover {
  text-decoration: underline;
}

.colophon p {
  margin-top: 0.5rem;
  color: var(--panel-secondary);
  font-size: 0.9375rem;
  line-height: 1.55;
}

.earlier-editions {
  border-top: 1px solid var(--panel-divider);
  background: #110d0a;
}

@media (min-width: 34rem) {
  .story {
    padding-block: 2.75rem 2rem;
  }

  .story h2 {
    font-size: 2rem;
  }

  .story:first-of-type h2 {
    font-size: 2.75rem;
  }

  .story-text {
    max-width: 39rem;
    font-size: 1.25rem;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .story-scale::after {
    transition: left 0.3s ease-out;
  }
}
