.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 4px;
  padding: 8px var(--gutter) 0;
  border-bottom: var(--edge);
}

.nav {
  display: flex;
  flex: 1 0 100%;
  order: 1;
  overflow-x: auto;
  margin-inline: -8px;
}

.nav a {
  display: grid;
  min-width: var(--target);
  min-height: var(--target);
  flex: 1 0 auto;
  place-items: center;
  padding: 0 4px;
  color: var(--muted);
  font-size: var(--text-small);
  font-weight: 600;
  outline-offset: -2px;
  text-decoration: none;
}

.nav a:hover {
  color: var(--text);
}

.nav a[aria-current] {
  box-shadow: inset 0 -2px var(--cyan);
  color: var(--text);
}

.account {
  display: flex;
  align-items: center;
  gap: 4px;
  margin-left: auto;
}

.name {
  display: none;
  max-width: 12em;
  overflow: hidden;
  padding-right: 8px;
  color: var(--muted);
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (width < 380px) {
  .account {
    font-size: var(--text-small);
  }
}

@media (width >= 860px) {
  .header {
    flex-wrap: nowrap;
    gap: 28px;
    padding: 0 28px;
  }

  .nav {
    flex: none;
    order: 0;
  }

  .nav a {
    min-height: 64px;
    padding: 0 16px;
    font-size: var(--text-body);
  }

  .name {
    display: block;
  }
}
