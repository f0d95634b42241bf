.choices[aria-busy="true"] .price {
  color: var(--muted);
}

.choice {
  position: relative;
  display: flex;
  min-height: var(--control);
  align-items: center;
  gap: 12px;
  padding: 4px 12px;
  border-radius: var(--radius-card);
  transition: background-color 0.15s;
}

.choice input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

.choice:hover {
  background: var(--wash);
}

.choice:has(:checked) {
  background: var(--tint);
}

.choice :checked {
  border: 1px solid var(--tone);
}

.name,
.price {
  display: grid;
  line-height: 1.35;
}

.name {
  flex: 1;
}

.price {
  flex: none;
  font-size: var(--text-lead);
  text-align: right;
}

.price small {
  color: var(--success);
}
