.dialog {
  width: 100%;
  max-width: none;
  max-height: calc(100dvh - 20px);
  margin: auto 0 0;
  padding: 16px var(--gutter) var(--gutter);
  overscroll-behavior: contain;
  border: var(--edge);
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  background: var(--glass) var(--panel);
  box-shadow: var(--shadow);
  color: var(--text);
  font-size: var(--text-body);
  animation: rise 0.2s ease-out;
}

.dialog::backdrop {
  background: var(--scrim);
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin: 0 -12px 12px 0;
}

/* A drawer is long, so its title and close button stay in view. */
.dialog[data-drawer] {
  padding-top: 0;
  background: var(--panel);
  scroll-padding-top: 88px;
}

.dialog[data-drawer] > .head {
  position: sticky;
  z-index: 1;
  top: 0;
  margin: 0 -12px 4px;
  padding: 16px 0 8px 12px;
  background: var(--panel);
}

.head h2 {
  font-size: var(--text-heading);
  line-height: 1.3;
}

@media (width >= 560px) {
  .dialog {
    width: 440px;
    margin: auto;
    padding: 20px 28px 28px;
    border-radius: var(--radius-sheet);
  }

  .dialog[data-drawer] {
    width: 560px;
    height: 100dvh;
    max-height: none;
    margin: 0 0 0 auto;
    border-radius: var(--radius-sheet) 0 0 var(--radius-sheet);
  }
}

@keyframes rise {
  from {
    translate: 0 16px;
  }
}
