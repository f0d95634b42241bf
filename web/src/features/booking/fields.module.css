.fields {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.fields > * {
  flex: 1 1 8.5rem;
}

.fields > :first-child {
  flex-grow: 4;
}

.fields > :nth-child(3) {
  flex: 1 1 4.5rem;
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
