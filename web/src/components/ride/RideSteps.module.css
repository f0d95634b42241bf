.steps {
  display: flex;
  gap: 4px;
  color: var(--muted);
  font-size: var(--text-small);
}

.steps li {
  flex: 1;
  padding-top: 4px;
  border-top: 3px solid var(--hairline);
}

.steps [data-reached="true"] {
  border-color: var(--cyan);
  color: var(--text);
}
