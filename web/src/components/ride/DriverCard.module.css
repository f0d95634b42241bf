.photo {
  width: 68px;
  height: 68px;
  border: 2px solid var(--success);
  border-radius: 50%;
  background: var(--wash);
  color: var(--lavender);
  object-fit: cover;
}

svg.photo {
  padding: 14px;
}

.person {
  display: grid;
  flex: 99 1 7em;
  overflow-wrap: anywhere;
}

.rating {
  color: var(--warning);
}

.vehicle {
  display: grid;
  flex: auto;
  gap: 4px;
  text-align: center;
}

.plate {
  padding: 4px 8px;
  border-radius: 8px;
  background: var(--warning);
  color: var(--on-accent);
  font-size: 1.0625rem;
}
