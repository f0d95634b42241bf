.badge,
.disc {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 4px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--tone);
}

.badge {
  padding: 4px 12px;
  font-size: var(--text-small);
  font-weight: 700;
  white-space: nowrap;
}

.disc {
  width: var(--target);
  height: var(--target);
}
