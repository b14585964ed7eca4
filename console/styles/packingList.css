/* Paper is narrow enough for the cards of a small screen, and wants tables. */
@media print {
  .packing-list .heading {
    display: block;
    break-after: avoid;
  }
  .packing-list section {
    display: block;
  }
  .packing-list section h2 {
    font-size: var(--text-body);
  }
  .packing-list .card {
    padding: 0;
  }
  .packing-list :is(table, thead, tbody, tr, td, td:empty) {
    display: revert;
    box-shadow: none;
  }
  .packing-list table {
    table-layout: fixed;
  }
  .packing-list tr {
    break-inside: avoid;
  }
  .packing-list :is(th, td) {
    height: auto;
    padding: var(--space-xs) var(--space-sm) var(--space-xs) 0;
    border-bottom: var(--size-line) solid var(--color-outline);
    text-align: left;
    vertical-align: top;
  }
  .packing-list th:first-child {
    width: 34%;
  }
  .packing-list th:nth-child(2) {
    width: 21%;
  }
  .packing-list :is(th, td):last-child {
    width: 11%;
    text-align: right;
  }
  .packing-list td::before {
    content: none;
  }
}
