.page {
  display: grid;
  width: 100%;
  max-width: 1040px;
  gap: 20px;
  margin: 0 auto;
  padding: clamp(20px, 4vw, 36px) var(--gutter) 36px;
}

.page[data-narrow] {
  max-width: 720px;
}

.intro {
  max-width: 44em;
  color: var(--soft);
}

.columns {
  display: grid;
  gap: 20px;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 400px), 1fr));
}
