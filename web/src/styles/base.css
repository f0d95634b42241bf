/* A layer, so that any component's rule wins whatever order the styles load in. */
@layer base {
  :root {
    --text-title: 1.75rem;
    --text-heading: 1.375rem;
    --text-lead: 1.125rem;
    --text-body: 0.9375rem;
    --text-small: 0.8125rem;
    --text-tiny: 0.6875rem;
    --gutter: clamp(16px, 5vw, 20px);
    --radius-control: 12px;
    --radius-card: 16px;
    --radius-sheet: 22px;
    --target: 44px;
    --control: 54px;
    --edge: 1px solid var(--hairline);
    --glass: linear-gradient(var(--card-stops));
    --shadow: 0 18px 48px rgb(0 0 0 / 0.35);
    --tone: var(--cyan);
    color-scheme: dark;
    scrollbar-color: var(--hairline) transparent;
  }

  *,
  ::before,
  ::after {
    --tint: color-mix(in srgb, var(--tone) 14%, transparent);
    box-sizing: border-box;
    min-width: 0;
    margin: 0;
  }

  [data-tone="neutral"] {
    --tone: var(--soft);
  }

  [data-tone="info"] {
    --tone: var(--cyan);
  }

  [data-tone="success"] {
    --tone: var(--success);
  }

  [data-tone="warning"] {
    --tone: var(--warning);
  }

  [data-tone="danger"] {
    --tone: var(--danger);
  }

  body {
    background: linear-gradient(var(--page-stops));
    color: var(--text);
    font:
      var(--text-body) / 1.45 system-ui,
      sans-serif;
    overflow-wrap: break-word;
  }

  #root,
  main {
    display: flex;
    flex: 1;
    flex-direction: column;
  }

  #root {
    min-height: 100dvh;
  }

  h1 {
    font-size: var(--text-title);
    line-height: 1.25;
  }

  h2 {
    font-size: var(--text-lead);
  }

  h3 {
    font-size: var(--text-body);
  }

  small {
    font-size: var(--text-small);
  }

  a {
    color: var(--cyan);
  }

  svg,
  img {
    flex: none;
  }

  ul,
  ol,
  fieldset,
  legend {
    padding: 0;
    border: 0;
    list-style: none;
  }

  button,
  input,
  select,
  textarea {
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
  }

  button:enabled,
  summary {
    cursor: pointer;
  }

  :focus-visible {
    outline: 2px solid var(--text);
    outline-offset: 2px;
  }

  [tabindex="-1"]:focus-visible {
    outline: 0;
  }

  .stack {
    display: grid;
    align-content: start;
    gap: 16px;
  }

  .row {
    display: flex;
    align-items: center;
    gap: 12px;
  }

  .tight {
    gap: 8px;
  }

  .row.wrap {
    flex-wrap: wrap;
  }

  .row.spread {
    justify-content: space-between;
  }

  .grow {
    flex: 1;
  }

  .soft {
    color: var(--soft);
  }

  .muted {
    color: var(--muted);
  }

  .toned {
    color: var(--tone);
  }

  .small {
    font-size: var(--text-small);
  }

  .figure {
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }

  .skip-link {
    position: absolute;
    z-index: 2;
    top: 4px;
    left: 8px;
    padding: 12px 16px;
    border-radius: var(--radius-control);
    background: var(--panel);
  }

  .skip-link:not(:focus) {
    translate: 0 -200%;
  }

  .visually-hidden {
    position: absolute;
    width: 1px;
    height: 1px;
    overflow: hidden;
    clip-path: inset(50%);
    white-space: nowrap;
  }

  @media (prefers-reduced-motion: reduce) {
    *,
    ::before,
    ::after {
      animation: none !important;
      transition: none !important;
    }
  }
}
