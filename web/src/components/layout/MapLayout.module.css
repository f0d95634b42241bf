.layout {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
}

.map {
  --map-overlap: var(--radius-sheet);
  position: relative;
  height: max(150px, 26svh);
}

.layout[data-tall] .map {
  height: 44svh;
}

.panel {
  position: relative;
  z-index: 1;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  margin-top: calc(-1 * var(--radius-sheet));
  padding: var(--gutter);
  border-top: var(--edge);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--glass) var(--panel);
}

.panel > * {
  flex: none;
}

.panel h1 {
  font-size: var(--text-heading);
}

.panel:has(.pinned) {
  padding-bottom: 0;
}

.pinned {
  position: sticky;
  bottom: 0;
  display: grid;
  gap: 8px;
  margin: auto calc(-1 * var(--gutter)) 0;
  padding: 12px var(--gutter);
  border-top: var(--edge);
  background: var(--panel);
}

/* What the keyboard moves to is never hidden behind the pinned action. */
:is(html, .panel):has(.pinned) {
  scroll-padding-bottom: 140px;
}

@media (width >= 860px) {
  .layout {
    min-height: 0;
    flex: 1 1 0;
    flex-direction: row;
  }

  .panel {
    --gutter: 28px;
    width: 480px;
    flex: none;
    margin: 0;
    overflow-y: auto;
    padding-top: 20px;
    border: 0;
    border-right: var(--edge);
    border-radius: 0;
  }

  .layout .map,
  .layout[data-tall] .map {
    --map-overlap: 0px;
    height: auto;
    flex: 1;
  }
}
