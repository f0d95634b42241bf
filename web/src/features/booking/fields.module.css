.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.fields > * {
  flex: 1 1 8.25rem;
}

.fields > :first-child {
  flex: 4 1 7.5rem;
}

.fields > :nth-child(3) {
  flex-basis: 3.5rem;
}

.stop {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-inline: 1px;
}

.stop + .stop {
  border-top: var(--edge);
}
