html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
}

/* Inter is close to the phones' system fonts and has every weight that the app uses. */
body * {
  font-family: Inter, system-ui, sans-serif !important;
}

.phone {
  --inset-top: 47px;
  --inset-bottom: 34px;
  overflow: hidden;
}
@media (max-height: 700px) {
  .phone {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* A page cannot set env(safe-area-inset-*), so this styles the element that measures them. */
.phone > [style*="safe-area-inset"] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}
.phone * {
  scrollbar-width: none;
}
.phone :is(input, textarea) {
  outline: none;
}
/* A multiline input grows with its text, as on a phone. */
.phone textarea {
  field-sizing: content;
}
.phone [data-hit-slop]::before {
  content: "";
  position: absolute;
  inset: calc(-1 * attr(data-hit-slop px));
}

/* The fake camera's picture: a barcode label. */
.phone [data-testid="scanner-view"]::after {
  content: "";
  width: 50%;
  height: 25%;
  margin: auto;
  border: 16px solid white;
  border-radius: 12px;
  rotate: -5deg;
  background:
    repeating-linear-gradient(90deg, #1c1917 0 2px, transparent 0 7px),
    repeating-linear-gradient(90deg, #1c1917 0 4px, white 0 17px);
}

.desktop {
  color-scheme: light dark;
  background: light-dark(#e7e5e4, #0c0a09);
  font-size: 14px;
}
.desktop main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  margin: auto;
  padding: 16px;
}
.desktop iframe {
  width: 390px;
  height: clamp(568px, 100vh - 48px, 844px);
  border: 8px solid #332d2a;
  border-radius: 40px;
}
.desktop aside {
  width: 300px;
}
.desktop h2 {
  margin: 24px 0 8px;
  font-size: 15px;
}
.desktop .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}
.desktop .row input[type="text"] {
  flex: 1;
  min-width: 0;
}
.desktop :is(input, select, button) {
  padding: 4px 8px;
  font-size: inherit;
}
.desktop samp {
  font-weight: 600;
  user-select: all;
}
