/* Rows of editions and shows. */

.list-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 1rem;
  padding: 1.75rem var(--panel-inset) 1rem;
}

.list-header a {
  font: 600 1rem / 44px var(--label-font);
}

.row {
  display: flex;
  align-items: center;
  gap: 1rem;
  padding: 1rem var(--panel-inset);
  border-top: 1px solid var(--panel-divider);
  color: inherit;
  outline-offset: -3px;
  text-decoration: none;
}

.panel > .rows > :first-child .row {
  border-top: 0;
}

a.row:is(:hover, :active) {
  background: linear-gradient(90deg, rgb(255 182 72 / 13%), transparent);
}

.row > .icon-chevron {
  color: var(--panel-secondary);
}

.row-text {
  display: grid;
  flex: 1;
  gap: 0.125rem;
  min-width: 0;
}

.row-title {
  font: 600 1.1875rem / 1.25 var(--label-font);
}

.row-detail,
.latest-episode {
  overflow: hidden;
  color: var(--panel-secondary);
  font-size: 0.9375rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.latest-episode {
  /* The padding enlarges the touch target without moving the text. */
  margin-block: -0.6875rem;
  padding-block: 0.6875rem;
  color: var(--panel-text);
  text-decoration: none;
}

.latest-episode .overline {
  margin-inline-end: 0.25rem;
}

.latest-episode:hover bdi {
  text-decoration: underline;
}

.edition-row {
  padding-block: 1.25rem;
}

.date-tile {
  flex: none;
  align-self: start;
  width: 3.5rem;
  padding-block: 0.375rem 0.5rem;
  border: 1px solid #5c4422;
  border-radius: 8px;
  background: radial-gradient(110% 70% at 50% 115%, #7a410b, #0c0805);
  color: var(--amber-title);
  font: 600 0.75rem var(--label-font);
  letter-spacing: 0.12em;
  text-align: center;
  text-transform: uppercase;
}

.date-tile b {
  display: block;
  font: 1.125rem / 1.5 var(--number-font);
  letter-spacing: 0;
}

.plate {
  display: grid;
  flex: none;
  place-items: center;
  width: 3.75rem;
  height: 3.75rem;
  border: 2px solid #b5ad9a;
  border-radius: 50%;
  background:
    radial-gradient(circle at 38% 32%, rgb(255 255 255 / 22%), transparent 38%),
    radial-gradient(
      closest-side,
      var(--plate-color) 69%,
      #cdb98c 70% 73%,
      #0c0805 74% 80%,
      transparent 81% 91%,
      #0c0805 92%
    ),
    repeating-conic-gradient(from -2deg, var(--amber) 0 4deg, #0c0805 0 30deg);
  font: 600 1rem var(--label-font);
}

.plate-color-0 {
  --plate-color: #1f5f5b;
}

.plate-color-1 {
  --plate-color: #9c3b25;
}

.plate-color-2 {
  --plate-color: #27406b;
}

.plate-color-3 {
  --plate-color: #7a5a16;
}

.plate-color-4 {
  --plate-color: #5b2f4f;
}

.plate-color-5 {
  --plate-color: #3d5a2a;
}

.pagination {
  display: flex;
  justify-content: center;
  gap: 1rem;
  padding: 1rem var(--panel-inset) 2rem;
}

.deletion-row {
  margin-top: auto;
  color: var(--error);
}

.prompt + .deletion-row {
  margin-top: 0;
}
