/* Ink on paper, on the screen too. */
.papers {
  display: grid;
  gap: 16px;
  color: black;
  font-size: 13px;
}
.papers.slips {
  grid-template-columns: 1fr 1fr;
}
.papers article {
  padding: 16px 20px;
  background: white;
  border-radius: 8px;
  break-inside: avoid;
}
.papers :is(h2, h3, p) {
  margin: 0 0 4px;
}
.papers table {
  width: 100%;
  margin-top: 12px;
  border-collapse: collapse;
}
.papers caption {
  font-size: 15px;
  font-weight: 700;
  text-align: start;
}
.papers :is(th, td) {
  padding: 3px 8px;
  border: 1px solid gray;
  text-align: start;
}
.papers th:first-child {
  width: 64px;
}
.papers th:last-child {
  width: 40%;
}
.papers.for-printer {
  display: none;
}

@media print {
  html:has(.for-printer),
  body:has(.for-printer) {
    background: white;
    color-scheme: light;
  }
  body:has(.for-printer) > :not(.for-printer) {
    display: none;
  }
  .papers.for-printer.sheets {
    display: block;
  }
  .papers.for-printer.slips {
    display: grid;
    gap: 0;
  }
  .papers.sheets article:not(:last-child) {
    break-after: page;
  }
  .papers.slips article {
    border: 1px dashed gray;
    border-radius: 0;
  }
}
