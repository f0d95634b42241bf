.notices {
  position: sticky;
  z-index: 1;
  top: 0;
  display: grid;
  gap: 8px;
  padding: 12px var(--gutter) 0;
}

.notices:empty {
  display: none;
}
