.mark {
  display: grid;
  width: 20px;
  height: 20px;
  flex: none;
  place-items: center;
  margin-left: 12px;
  border-radius: 50%;
  background: var(--lavender);
  color: var(--on-accent);
  font-size: var(--text-tiny);
  font-weight: 700;
  line-height: 1;
}

.mark[data-kind="pickup"] {
  background: var(--success);
  scale: 0.6;
}

.mark[data-kind="destination"] {
  border-radius: 5px;
  scale: 0.6;
}

.itinerary li {
  position: relative;
  display: flex;
  gap: 12px;
  font-weight: 500;
  overflow-wrap: anywhere;
}

.itinerary .mark {
  margin: 1px 0 0;
}

.itinerary li:not(:last-child) {
  padding-bottom: 16px;
}

.itinerary li:not(:last-child)::before {
  position: absolute;
  inset: 23px auto 1px 9px;
  border-left: 2px dotted var(--outline);
  content: "";
}
