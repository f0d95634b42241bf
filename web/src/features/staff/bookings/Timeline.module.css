.timeline li {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
  padding: 0 0 12px 20px;
}

.timeline li::before,
.timeline li:not(:last-child)::after {
  position: absolute;
  content: "";
}

.timeline li::before {
  top: 7px;
  left: 0;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--outline);
}

.timeline li::after {
  inset: 20px auto -3px 4px;
  border-left: var(--edge);
}

.timeline li:last-child::before {
  background: var(--cyan);
}
