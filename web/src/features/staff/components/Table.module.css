.frame {
  overflow: hidden;
  border: var(--edge);
  border-radius: var(--radius-card);
  background: var(--glass);
  container-type: inline-size;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
  text-align: left;
}

.table :is(th, td) {
  padding: 12px 16px;
  font-weight: 400;
}

.table thead {
  color: var(--muted);
  font-size: var(--text-small);
}

.table tbody tr {
  position: relative;
  border-top: var(--edge);
}

.table tbody th {
  font-weight: 700;
}

.table tr:has(.rowButton:is(:hover, :active)) {
  background: var(--wash);
}

.rowButton {
  outline: 0;
  text-align: inherit;
}

/* The whole row is the button's target. */
.rowButton::after {
  position: absolute;
  inset: 0;
  border-radius: var(--radius-card);
  content: "";
}

.rowButton:focus-visible::after {
  outline: 2px solid var(--text);
  outline-offset: -3px;
}

.table td.chevron {
  width: 32px;
  padding: 0;
  color: var(--muted);
}

.cellText {
  display: grid;
  max-width: 20em;
  justify-items: start;
  overflow-wrap: anywhere;
}

.cellText > * {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.cellText small {
  font-weight: 400;
}

.table td.actions {
  padding-block: 4px;
  text-align: right;
}

.actions > button + button {
  margin-left: 8px;
}

.actions dialog {
  text-align: left;
}

@container (width < 640px) {
  .table,
  .table tbody {
    display: block;
  }

  .table thead,
  .table td:empty {
    display: none;
  }

  .table tbody tr {
    display: flex;
    flex-wrap: wrap;
    gap: 8px 12px;
    padding: 16px;
  }

  .table tbody tr:first-child {
    border: 0;
  }

  .table :is(th, td) {
    min-width: min(140px, 50% - 6px);
    padding: 0;
  }

  .table th,
  .table td.actions {
    width: 100%;
    text-align: left;
  }

  .table td.chevron {
    position: absolute;
    top: 18px;
    right: 0;
    min-width: 0;
    pointer-events: none;
  }

  .rowButton {
    padding-right: 16px;
  }

  .table [data-heading]::before {
    display: block;
    color: var(--muted);
    content: attr(data-heading);
    font-size: var(--text-small);
  }
}
