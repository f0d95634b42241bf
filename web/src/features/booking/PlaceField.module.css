.search {
  position: relative;
}

.results {
  position: absolute;
  z-index: 2;
  inset: calc(100% + 4px) 0 auto;
  padding: 4px;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--panel);
  box-shadow: var(--shadow);
}

.search:not(:focus-within) .results {
  display: none;
}

.results ul {
  max-height: min(300px, 40dvh);
  overflow-y: auto;
}

.results li {
  display: grid;
  min-height: var(--target);
  align-content: center;
  padding: 4px 12px;
  border-radius: 8px;
  cursor: pointer;
}

.results li:hover {
  background: var(--wash);
}

.results li[aria-selected="true"] {
  background: var(--tint);
  box-shadow: inset 2px 0 var(--cyan);
}

.results > small {
  display: block;
  padding: 8px 12px;
  color: var(--muted);
}
