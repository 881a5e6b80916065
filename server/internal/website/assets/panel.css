/* The dark panel, with its running text, prompts and forms. */

.panel {
  display: flex;
  flex-direction: column;
  margin-inline: calc(-1 * var(--faceplate-inset));
  overflow: clip;
  background: linear-gradient(#261c13, var(--panel) 22rem);
  box-shadow:
    inset 0 3px 8px #000,
    0 1px rgb(255 255 255 / 80%);
  color: var(--panel-text);
}

@media (min-width: 60rem) {
  .panel {
    margin-inline: 0;
    border-radius: 12px;
  }
}

.panel h2 {
  font: 600 1.625rem / 1.18 var(--label-font);
}

:where(.panel a) {
  color: var(--amber);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.2em;
}

.panel .overline {
  color: var(--overline);
  font: 600 0.8125rem / 1.4 var(--label-font);
  letter-spacing: 0.12em;
  text-transform: uppercase;
}

.section {
  padding: 2rem var(--panel-inset);
}

.section + .section {
  border-top: 1px solid var(--panel-divider);
}

.prose {
  line-height: 1.6;
}

.prose .section > * + * {
  margin-top: 1rem;
}

.prose :is(p, dd, tbody) {
  color: #ddd2bd;
}

.prose dt {
  margin-top: 1.25rem;
  color: var(--amber-title);
  font: 600 1.125rem / 1.5 var(--label-font);
}

.prose table {
  width: 100%;
  border-collapse: collapse;
  font-size: 1rem;
  line-height: 1.4;
}

.prose :is(th, td) {
  padding-block: 0.75rem;
  border-top: 1px solid var(--panel-divider);
  font-weight: 400;
  text-align: start;
  vertical-align: top;
}

.prose tr > :first-child {
  width: 64%;
  padding-inline-end: 1.25rem;
}

.prose thead th {
  border-top: 0;
  color: var(--amber-title);
  font: 600 1rem var(--label-font);
}

.prompt {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 0.875rem;
  width: min(100%, 27rem);
  margin: auto;
  padding: 2.25rem 1.125rem;
  text-align: center;
}

.prompt p {
  color: #c4b8a2;
  text-wrap: pretty;
}

.prompt .button {
  margin-top: 0.5rem;
}

.prompt .fine-print {
  margin-top: 0.5rem;
  color: var(--panel-secondary);
  font-size: 0.9375rem;
}

.address {
  display: block;
  color: var(--amber-title);
}

.badge {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 4.5rem;
  height: 4.5rem;
  margin-bottom: 0.25rem;
  border: 1px solid #5c4422;
  border-radius: 50%;
  background: radial-gradient(circle at 50% 110%, #6b3a0c, #0c0805 70%);
  color: var(--amber);
  font-size: 1.625rem;
}

.field {
  display: grid;
  gap: 0.375rem;
  margin-top: 0.5rem;
  text-align: start;
}

.field label {
  font: 600 1rem var(--label-font);
}

.field input {
  width: 100%;
  min-height: 3.25rem;
  padding-inline: 1rem;
  border: 1px solid #756a56;
  border-radius: 12px;
  background: #090604;
  color: inherit;
  font: inherit;
}

.field input::placeholder {
  color: #8c816d;
}

.field input:focus-visible {
  outline: 2px solid var(--amber);
  outline-offset: -1px;
}

.field input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.panel .field-error {
  color: var(--error);
  font-size: 0.9375rem;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 3.25rem;
  padding: 0.5rem 1.25rem;
  border: 0;
  border-radius: 12px;
  background: linear-gradient(#ffc870, #f2a233);
  box-shadow:
    inset 0 1px rgb(255 255 255 / 55%),
    0 3px 14px rgb(242 162 51 / 28%);
  color: #1c1107;
  cursor: pointer;
  font: 600 1.125rem var(--label-font);
  text-decoration: none;
}

.button:hover {
  filter: brightness(1.08);
}

.button:active {
  filter: brightness(0.9);
  translate: 0 1px;
}

.button.is-secondary {
  background: linear-gradient(#352b21, #29211a);
  box-shadow: inset 0 1px rgb(255 255 255 / 10%);
  color: var(--panel-text);
}

.button.is-destructive {
  background: linear-gradient(#c2361f, #a32a16);
  box-shadow: inset 0 1px rgb(255 255 255 / 25%);
  color: #fff;
}

.text-action {
  font: 600 1.0625rem / 44px var(--label-font);
  text-decoration: none;
}

.text-action:hover {
  text-decoration: underline;
}
