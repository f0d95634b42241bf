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

.topic {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.topic h2 {
  flex: 1 1 7em;
}
