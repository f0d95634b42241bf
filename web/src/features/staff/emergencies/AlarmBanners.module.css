.notices {
  position: sticky;
  z-index: 1;
  top: 0;
  display: grid;
  gap: 8px;
  padding: 12px var(--gutter) 0;
}

/* One row per banner, so that sticky banners leave room for the page on a phone. */
.notices > div {
  flex-wrap: nowrap;
}

.notices :is(a, button) {
  flex: none;
}

@media (width < 560px) {
  .notices {
    font-size: var(--text-small);
  }

  .notices :is(a, button) {
    margin-inline: -12px;
  }
}

.notices:empty {
  display: none;
}
