.code {
  padding: 12px;
  border: 1px dashed var(--outline);
  border-radius: var(--radius-control);
  background: var(--page);
  color: var(--cyan);
  font-size: var(--text-title);
  font-weight: 700;
  letter-spacing: 0.16em;
  text-align: center;
  user-select: all;
}
