.header {
  padding: 4px var(--gutter);
  border-bottom: var(--edge);
}
