.button {
  display: inline-flex;
  min-height: var(--control);
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 4px 20px;
  border-radius: var(--radius-control);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  transition:
    scale 0.1s,
    filter 0.15s,
    background-color 0.15s;
}

.button:active {
  scale: 0.98;
}

.button:disabled {
  scale: none;
  opacity: 0.45;
}

.button[data-compact],
.quiet {
  min-height: var(--target);
  padding-inline: 12px;
}

.primary {
  background: linear-gradient(100deg, var(--action-stops));
  color: var(--on-accent);
}

.primary:hover:not(:disabled) {
  filter: brightness(1.1);
}

.secondary {
  border: 1px solid var(--outline);
  background: var(--wash);
  color: var(--text);
}

.secondary[data-tone] {
  border-color: var(--tone);
  color: var(--tone);
}

.quiet {
  flex: none;
  color: var(--tone);
}

/* Its words line up with the end of the row that it closes. */
.quiet[data-flush] {
  margin: -8px -12px -8px 0;
}

.icon {
  width: var(--target);
  min-height: var(--target);
  flex: none;
  padding: 0;
  color: var(--soft);
}

:is(.secondary, .quiet, .icon):hover:not(:disabled) {
  background: var(--tint);
}
