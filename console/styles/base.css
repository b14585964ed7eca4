* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font: var(--text-body) / 1.45 var(--font-regular);
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
dl,
dd,
ul,
ol {
  margin: 0;
}
h1,
h2,
h3,
strong {
  font-family: var(--font-bold);
  font-weight: normal;
}
h1,
h2 {
  font-size: var(--text-title);
}
a {
  color: var(--color-link);
}
a:active,
button:active {
  opacity: 0.7;
}
:focus-visible {
  outline: 2px solid var(--color-link);
  outline-offset: 2px;
}
small,
.muted {
  color: var(--color-textMuted);
  font-size: var(--text-small);
}
small {
  display: block;
}
.code {
  font-variant-numeric: tabular-nums;
}
.secret {
  font: var(--text-title) var(--font-bold);
  padding: var(--space-md);
  border-radius: var(--radius-sm);
  background: var(--color-field);
  user-select: all;
}
.chip {
  display: inline-block;
  margin: var(--space-xxs) var(--space-xs) var(--space-xxs) 0;
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--radius-card);
  font: var(--text-label) / 1.5 var(--font-bold);
  overflow-wrap: normal;
}
.notice {
  display: grid;
  justify-items: start;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-left: var(--size-edge) solid;
  border-radius: var(--radius-sm);
}
.notice ul {
  padding-left: var(--space-lg);
}
.success {
  background: var(--color-successTint);
  color: var(--color-successText);
}
.warning {
  background: var(--color-warningTint);
  color: var(--color-warningText);
}
.danger {
  background: var(--color-dangerTint);
  color: var(--color-dangerText);
}
.info {
  background: var(--color-infoTint);
  color: var(--color-infoText);
}
