/* column-reverse anchors the scroll position at the newest message. */
.thread {
  display: flex;
  max-height: 45dvh;
  flex-direction: column-reverse;
  overflow-y: auto;
}

.message {
  max-width: 85%;
  justify-self: start;
  padding: 8px 12px;
  border-radius: var(--radius-card) var(--radius-card) var(--radius-card) 4px;
  background: var(--wash);
  white-space: pre-wrap;
}

.message[data-sender="staff"] {
  justify-self: end;
  border-radius: var(--radius-card) var(--radius-card) 4px;
  background: var(--tint);
}

.message small {
  font-size: var(--text-tiny);
}
