.table {
  width: 100%;
  border-collapse: collapse;
}

.table :is(th, td) {
  padding: 8px 0 8px 8px;
  font-weight: inherit;
  text-align: right;
  vertical-align: baseline;
}

.table tr > :first-child {
  padding-left: 0;
  text-align: left;
}

.table small {
  display: block;
}

.table thead {
  color: var(--muted);
  font-size: var(--text-small);
}

.table thead :is(th, td) {
  padding-top: 0;
  vertical-align: bottom;
}

.table :is(tbody, tfoot) tr {
  border-top: var(--edge);
}

.table tfoot {
  font-size: var(--text-lead);
  font-weight: 700;
}
