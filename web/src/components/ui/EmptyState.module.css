.empty {
  display: grid;
  max-width: 420px;
  justify-items: center;
  gap: 12px;
  margin: auto;
  padding: 36px var(--gutter);
  text-align: center;
}

.empty > :is(a, button) {
  min-width: 160px;
  margin-top: 8px;
}
