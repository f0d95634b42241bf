.brand {
  display: inline-flex;
  min-height: var(--target);
  flex: none;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: var(--text-lead);
  font-weight: 700;
  text-decoration: none;
}
