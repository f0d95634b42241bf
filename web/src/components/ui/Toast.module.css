.toast {
  position: fixed;
  inset: auto var(--gutter) 28px;
  width: fit-content;
  max-width: 440px;
  margin: 0 auto;
  padding: 0;
  border: 0;
  border-radius: var(--radius-control);
  background: none;
  box-shadow: var(--shadow);
  color: var(--text);
  pointer-events: none;
}
