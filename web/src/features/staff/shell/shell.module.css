.desk {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.signIn {
  width: min(100%, 440px);
  justify-content: center;
  gap: 16px;
  margin: 0 auto;
  padding: var(--gutter) var(--gutter) 12dvh;
}

.sidebar {
  display: flex;
  justify-content: space-between;
  padding: 4px 8px;
  border-bottom: var(--edge);
  background: var(--glass);
}

.brand {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 0 12px 0 8px;
}

.column {
  display: none;
}

.sections {
  display: grid;
}

.sections a {
  position: relative;
  display: flex;
  min-height: var(--target);
  align-items: center;
  gap: 12px;
  padding: 0 12px;
  border-radius: var(--radius-control);
  color: var(--soft);
  font-weight: 500;
  outline-offset: -2px;
  text-decoration: none;
}

.sections a:hover {
  background: var(--wash);
}

.sections a[aria-current] {
  background: var(--tint);
  color: var(--text);
  font-weight: 700;
}

.sections a[aria-current] svg {
  color: var(--cyan);
}

.sections [data-new-group] {
  margin-top: 9px;
}

.sections [data-new-group]::before {
  position: absolute;
  inset: -5px 12px auto;
  border-top: var(--edge);
  content: "";
}

.count {
  min-width: 24px;
  flex: none;
  padding: 2px 7px;
  border-radius: 99px;
  background: var(--tint);
  color: var(--tone);
  font-size: var(--text-small);
  font-weight: 700;
  text-align: center;
}

.count[data-tone="danger"] {
  background: var(--danger);
  color: var(--on-accent);
}

.account small {
  display: block;
  padding: 0 12px;
}

@media (width >= 900px) {
  .desk {
    flex-direction: row;
  }

  .sidebar {
    position: sticky;
    top: 0;
    width: 252px;
    height: 100dvh;
    flex: none;
    flex-direction: column;
    gap: 8px;
    overflow-y: auto;
    padding: 12px 12px 4px;
    border-right: var(--edge);
    border-bottom: 0;
  }

  .column {
    display: grid;
    flex: 1;
    align-content: space-between;
    gap: 16px;
  }

  .menuButton {
    display: none;
  }
}
