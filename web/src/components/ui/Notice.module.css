.notice {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  padding: 4px 12px;
  border: 1px solid color-mix(in srgb, var(--tone) 45%, transparent);
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--tone) 10%, var(--panel));
}

.words {
  flex: 1 1 11em;
  padding-block: 8px;
}
