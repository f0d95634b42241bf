body {
  max-width: 1100px;
  margin: auto;
  padding: 20px;
  background: var(--page);
  color: var(--text);
  color-scheme: dark;
  font:
    15px/1.4 system-ui,
    sans-serif;
}
h1,
h2,
p {
  margin: 0;
}
h1 {
  font-size: 22px;
}
h2 {
  font-size: 18px;
  line-height: 44px;
}
a {
  color: var(--cyan);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 360px), 1fr));
  gap: 28px;
  margin-top: 12px;
}
header,
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
header {
  justify-content: space-between;
}
.cards,
article {
  display: grid;
  gap: 8px;
}
.cards:empty::after {
  content: attr(data-empty);
  color: var(--muted);
}
article {
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  background: var(--panel);
  overflow-wrap: anywhere;
  white-space: pre-line;
}
img {
  width: 48px;
  border-radius: 50%;
}
button,
form input {
  box-sizing: border-box;
  height: 44px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: var(--wash);
  color: inherit;
  font: inherit;
}
button {
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.muted {
  color: var(--muted);
}
#problem {
  color: var(--danger);
}
