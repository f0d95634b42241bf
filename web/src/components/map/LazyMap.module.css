.ground {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  padding: var(--gutter);
  background: var(--land);
  color: var(--muted);
  text-align: center;
}
