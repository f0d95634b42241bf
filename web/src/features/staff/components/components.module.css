.section {
  display: grid;
  gap: 8px;
  padding-top: 12px;
  border-top: var(--edge);
}

.section h3 {
  color: var(--lavender);
  font-size: var(--text-small);
}

.descriptionList,
.fieldGrid {
  display: grid;
  gap: 12px;
  grid-template-columns: repeat(auto-fill, minmax(132px, 1fr));
}

.buttons,
.toolbar,
.person {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.buttons:empty {
  display: none;
}

.buttons > * {
  flex: auto;
}

.toolbar {
  align-items: end;
  gap: 12px;
}

.toolbar > :not(dialog) {
  flex: 1 1 220px;
}

@media (width >= 560px) {
  .toolbar > :not(dialog) {
    flex-grow: 0;
  }
}

.map {
  position: relative;
  height: clamp(220px, 38dvh, 360px);
  overflow: hidden;
  border: var(--edge);
  border-radius: var(--radius-card);
  isolation: isolate;
}

.coordinates {
  color: var(--text);
  font-variant-numeric: tabular-nums;
  user-select: all;
}

.unit {
  flex: none;
  margin: 0 -8px 0 12px;
  color: var(--muted);
}
