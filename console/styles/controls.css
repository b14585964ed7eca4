.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: var(--size-target);
  padding: 0 var(--space-xl);
  border: var(--size-line) solid var(--color-primary);
  border-radius: var(--radius-pill);
  background: none;
  color: var(--color-primary);
  font: var(--text-small) var(--font-bold);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button.primary {
  background: linear-gradient(var(--color-primaryGloss), var(--color-primary));
  color: var(--color-onPrimary);
}
.button.quiet {
  padding: 0 var(--space-sm);
  border-color: transparent;
  color: var(--color-link);
}
.button:disabled {
  border-color: transparent;
  background: var(--color-disabled);
  color: var(--color-onDisabled);
  cursor: default;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: var(--space-xs);
}
.field label,
legend {
  padding: 0;
  font: var(--text-small) var(--font-semiBold);
}
.field input,
.field select,
.field textarea {
  width: 100%;
  min-height: var(--size-target);
  padding: var(--space-sm) var(--space-md);
  border: var(--size-line) solid var(--color-outline);
  border-radius: var(--radius-card);
  background: var(--color-field);
  color: inherit;
  font: inherit;
}
.field input[type='file'] {
  padding-block: var(--space-md);
}
.field input[readonly] {
  border-color: transparent;
  color: var(--color-textMuted);
}
.field [aria-invalid='true'] {
  border-color: var(--color-danger);
}
.problem {
  color: var(--color-dangerText);
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.tick {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--size-target);
  cursor: pointer;
}
.tick input {
  flex: none;
  width: var(--size-icon);
  height: var(--size-icon);
  margin: 0;
  accent-color: var(--color-primary);
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(200px, 100%), 1fr));
  gap: 0 var(--space-lg);
}
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-md);
}
.filters .field {
  flex: 1 1 160px;
  max-width: var(--size-dialog);
}
.filters .notice {
  flex-basis: 100%;
  order: 1;
}
.line {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: var(--space-sm);
}
.line > :nth-child(1) {
  flex: 3 1 200px;
}
.line > :nth-child(2) {
  flex: 1 1 90px;
}
.line > .button {
  margin-top: var(--space-xl);
}
dialog {
  width: min(var(--size-content) - 80px, 100% - var(--space-xl));
  max-width: none;
  padding: 0;
  border: 0;
  border-radius: var(--radius-field);
  background: var(--color-card);
  color: var(--color-text);
  font: var(--text-body) / 1.45 var(--font-regular);
  text-align: left;
}
dialog::backdrop {
  background: var(--color-scrim);
}
dialog > * {
  padding: var(--space-lg);
}
dialog > h2 {
  background: var(--color-mint);
  text-align: center;
}
dialog .answers .button {
  flex: 1;
}
dialog.covering::backdrop {
  background: var(--color-navy);
}
summary {
  padding-block: var(--space-md);
  color: var(--color-link);
  font: var(--text-small) var(--font-bold);
  cursor: pointer;
}
details .columns {
  row-gap: var(--space-md);
}
.changes {
  max-height: 240px;
  padding: 0;
  overflow-y: auto;
}
.changes li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding-block: var(--space-sm);
  border-top: var(--size-line) solid var(--color-line);
}
