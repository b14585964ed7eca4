.band {
  padding-inline: max(var(--space-lg), (100% - 1200px) / 2);
}
.masthead {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding-block: var(--space-md);
  background: var(--color-navy);
  color: var(--color-onBand);
}
.masthead > div {
  flex: 1;
  min-width: 0;
}
.masthead > div > * {
  display: block;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.masthead small {
  color: var(--color-onBandMuted);
}
.masthead .button.quiet {
  color: var(--color-onBand);
}
.mark {
  width: var(--size-badge);
  height: var(--size-badge);
  flex: none;
}
.sections {
  display: flex;
  overflow-x: auto;
  background: var(--color-slate);
  scrollbar-width: thin;
}
@media (min-width: 1100px) {
  .sections {
    flex-direction: column;
  }
}
.sections div {
  display: flex;
}
.sections a {
  display: flex;
  align-items: center;
  min-height: var(--size-target);
  padding: 0 var(--space-md);
  border-bottom: var(--size-stroke) solid transparent;
  color: var(--color-onBand);
  font: var(--text-small) var(--font-semiBold);
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}
.sections a.active {
  border-color: var(--color-onBand);
  background: var(--color-navy);
}
header :focus-visible {
  outline-color: var(--color-onBand);
}
main.band {
  padding-block: var(--space-xl) var(--space-xxl);
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
}
.stack > .button {
  justify-self: start;
}
.stack > section + section {
  margin-top: var(--space-lg);
}
.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
}
.heading > :first-child {
  flex: 1 1 180px;
}
.heading h1 {
  font-size: var(--text-display);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}
.card {
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: 0 1px 4px var(--color-shadow);
}
.narrow {
  max-width: var(--size-content);
}
.empty {
  padding-block: var(--space-xxl);
  color: var(--color-textMuted);
  text-align: center;
}
.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(240px, 100%), 1fr));
  gap: var(--space-lg);
}
.facts dt {
  color: var(--color-textMuted);
  font-size: var(--text-label);
}
.facts dd {
  font-family: var(--font-semiBold);
}
.welcome {
  display: grid;
  grid-template-rows: minmax(160px, 1fr) 2fr;
  min-height: 100dvh;
  background: var(--color-navy);
}
.welcome header {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-md);
  color: var(--color-onBand);
}
.welcome .mark {
  width: var(--size-roundButton);
  height: var(--size-roundButton);
}
.welcome main {
  padding: var(--space-xxl)
    max(var(--space-xl), (100% - var(--size-dialog)) / 2);
  border-radius: var(--radius-panel) var(--radius-panel) 0 0;
  background: var(--color-card);
}
.welcome .button {
  flex: 1;
}
.invitation {
  justify-items: center;
  text-align: center;
}
.invitation img {
  width: min(280px, 100%);
}
@media print {
  header,
  .heading,
  .screen-only {
    display: none;
  }
  body {
    background: none;
  }
  .card {
    box-shadow: none;
  }
}
