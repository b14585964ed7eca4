table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--text-small);
}
th,
td::before {
  color: var(--color-textMuted);
  font: var(--text-label) var(--font-semiBold);
}
td strong {
  font-family: var(--font-semiBold);
}

@media (min-width: 1100px) {
  table {
    border-radius: var(--radius-card);
    background: var(--color-card);
    box-shadow: 0 1px 4px var(--color-shadow);
  }
  th,
  td {
    padding: var(--space-xs) var(--space-md);
    text-align: left;
  }
  th {
    height: var(--size-badge);
    white-space: nowrap;
  }
  td {
    max-width: 280px;
    overflow-wrap: break-word;
    height: 57px;
    border-top: var(--size-line) solid var(--color-line);
  }
  td time {
    white-space: nowrap;
  }
  td.actions > .row {
    flex-wrap: nowrap;
    justify-content: end;
  }
}

/* On a narrow screen each row is a card of labels and values, as in the app. */
@media (max-width: 1099.98px) {
  table {
    display: block;
  }
  thead {
    display: none;
  }
  tbody {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: var(--space-md);
  }
  tr {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(140px, 1fr));
    gap: var(--space-sm) var(--space-md);
    padding: var(--space-lg);
    border-radius: var(--radius-card);
    background: var(--color-card);
    box-shadow: 0 1px 4px var(--color-shadow);
  }
  td {
    padding: 0;
  }
  td::before {
    content: attr(data-label);
    display: block;
  }
  td:first-child,
  td.actions {
    grid-column: 1 / -1;
  }
  td:first-child a {
    display: inline-block;
    padding-block: var(--space-md);
    margin-block: calc(-1 * var(--space-md));
  }
  td.actions {
    margin: 0 calc(-1 * var(--space-sm)) calc(-1 * var(--space-sm));
  }
  td:empty,
  td.actions:has(> :empty) {
    display: none;
  }
}
