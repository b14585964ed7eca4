/*
 * A label's sizes are the paper's and GS1's, and scanners need black on white,
 * so these do not follow the theme. --mm shrinks the preview on a narrow screen.
 */
.label-sheets {
  --mm: min(1mm, (100vw - 2 * var(--space-lg)) / 105);
  --height: 148;
  --text: 6;
  --lines: 8;
}
.label-sheets[data-per-sheet='8'] {
  --height: 74;
  --text: 3.4;
  --lines: 1;
}
.sscc-label {
  display: flex;
  flex-direction: column;
  gap: var(--mm);
  width: calc(105 * var(--mm));
  height: calc(var(--height) * var(--mm));
  margin: 0;
  padding: calc(5 * var(--mm)) calc(7 * var(--mm));
  background: white;
  color: black;
  font-size: calc(4.2 * var(--mm));
  line-height: 1.2;
}
.sscc-label > div {
  flex: 1;
  overflow: hidden;
  border-bottom: var(--size-line) solid;
  font-size: calc(var(--text) * var(--mm));
}
.sscc-label > div strong {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: var(--lines);
}
.sscc-label > p strong {
  font-size: calc(6.6 * var(--mm));
}
/* 156 modules of 0.508 mm, which is a whole number of dots at 300 and 600 dpi. */
.sscc-label img {
  align-self: center;
  width: calc(156 * 0.508 * var(--mm));
}
.sscc-label figcaption {
  text-align: center;
}

@media screen {
  .label-sheets {
    display: flex;
    flex-wrap: wrap;
    gap: var(--space-xs);
  }
  .label-sheets > div {
    display: contents;
  }
  .sscc-label {
    border-radius: var(--radius-sm);
    box-shadow: 0 1px 4px var(--color-shadow);
  }
}

@media print {
  main.band:has(.label-sheets),
  section:has(> .label-sheets) {
    display: block;
    padding: 0;
  }
  .label-sheets {
    --mm: 1mm;
  }
  .label-sheets > div {
    display: grid;
    break-inside: avoid;
  }
  .label-sheets:not([data-per-sheet='1']) > div {
    grid-template-columns: 105mm 105mm;
  }
  .label-sheets > div + div {
    break-before: page;
  }
}
