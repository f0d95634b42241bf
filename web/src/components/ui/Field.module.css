.field {
  display: grid;
  align-content: start;
  gap: 4px;
}

.label {
  color: var(--soft);
  font-size: var(--text-small);
  font-weight: 500;
}

.frame {
  position: relative;
  display: flex;
  min-height: var(--control);
  align-items: center;
  border: 1px solid var(--outline);
  border-radius: var(--radius-control);
  background: var(--wash);
}

.frame:focus-within {
  border-color: var(--cyan);
  outline: 1px solid var(--cyan);
}

.frame:has([aria-invalid="true"]) {
  border-color: var(--danger);
  outline-color: var(--danger);
}

/* Below 16px, iOS zooms the page on focus. */
.control {
  width: 100%;
  align-self: stretch;
  padding: 8px 12px;
  outline: 0;
  font-size: 1rem;
  text-overflow: ellipsis;
  appearance: none;
}

.control::placeholder {
  color: var(--muted);
}

.control option {
  background: var(--panel);
}

select.control {
  padding-right: 28px;
  cursor: pointer;
}

textarea.control {
  resize: vertical;
}

.chevron {
  position: absolute;
  right: 8px;
  color: var(--muted);
  pointer-events: none;
}

.error {
  color: var(--danger);
}

.control[autocomplete="one-time-code"] {
  font-size: var(--text-heading);
  font-weight: 700;
  letter-spacing: 0.4em;
  text-align: center;
}
