.card {
  --gutter: 16px;
  display: grid;
  align-items: center;
  gap: 8px 12px;
  grid-template-columns: auto 1fr;
}

.words {
  display: grid;
  overflow-wrap: anywhere;
}

.outcome {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  grid-column: 2;
}

@media (width >= 560px) {
  .outcome {
    grid-column: 3;
  }
}

.back {
  display: inline-flex;
  min-height: var(--target);
  align-items: center;
  gap: 4px;
  margin: -8px 0 -8px -4px;
  color: var(--soft);
  font-weight: 600;
  text-decoration: none;
}

.otp {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 12px;
  border: 1px solid color-mix(in srgb, var(--cyan) 55%, transparent);
  border-radius: var(--radius-card);
  background: var(--tint);
}

.digits {
  padding: 4px 6px 4px 16px;
  border-radius: var(--radius-control);
  background: var(--page);
  font-size: var(--text-title);
  letter-spacing: 10px;
}

.facts {
  display: grid;
  gap: 8px 16px;
  grid-template-columns: auto 1fr;
}

.facts dt {
  color: var(--muted);
}

.facts dd {
  overflow-wrap: anywhere;
  text-align: right;
}

.part {
  padding-top: 16px;
  border-top: var(--edge);
}
