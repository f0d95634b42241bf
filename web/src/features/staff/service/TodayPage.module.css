.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.figure {
  --gutter: 16px;
  min-width: min-content;
  flex: 1 1 132px;
}

.value {
  color: var(--text);
  font-size: var(--text-title);
  font-variant-numeric: tabular-nums;
  font-weight: 700;
}

.bar {
  display: flex;
  gap: 4px;
}

.bar span,
.band::before {
  min-width: 12px;
  height: 12px;
  border-radius: 6px;
  background: var(--tone);
}

.band {
  display: flex;
  align-items: center;
  gap: 8px;
}

.band::before {
  content: "";
}
