.card {
  padding: var(--gutter);
  border: var(--edge);
  border-radius: var(--radius-card);
  background: var(--glass);
  color: inherit;
  text-decoration: none;
}

.card[data-tone],
a.card:hover {
  border-color: color-mix(in srgb, var(--tone) 55%, transparent);
}
