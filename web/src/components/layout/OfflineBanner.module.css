.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 8px var(--gutter);
  background: var(--warning);
  color: var(--on-accent);
  font-size: var(--text-small);
  font-weight: 600;
}
