.group {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-control);
  background: var(--wash);
}

.option {
  position: relative;
  display: grid;
  flex: auto;
}

.option input {
  position: absolute;
  width: 100%;
  height: 100%;
  border-radius: 10px;
  appearance: none;
  cursor: pointer;
  outline-offset: -2px;
}

.option span {
  display: grid;
  min-height: var(--target);
  place-items: center;
  padding: 0 8px;
  border-radius: 10px;
  color: var(--soft);
  font-weight: 600;
  line-height: 1.2;
  text-align: center;
  transition: background-color 0.15s;
}

.option:hover span {
  color: var(--text);
}

.option :checked + span {
  background: var(--tint);
  box-shadow: inset 0 0 0 1px color-mix(in srgb, var(--tone) 55%, transparent);
  color: var(--text);
}

@media (width < 380px) {
  .option span {
    padding: 0 4px;
    font-size: var(--text-small);
  }
}
