/* The colours repeat the app's src/theme/colors.ts. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f2f2f7, #141210);
  --background-gradient: light-dark(#f3b07a59, #c8680030);
  --surface: light-dark(#ffffff, #1f1c1a);
  --surface-muted: light-dark(#f3f1ec, #2a2623);
  --border: light-dark(#e7e5e4, #3f3a36);
  --border-strong: light-dark(#8a827c, #857d77);
  --text-primary: light-dark(#1c1917, #fafaf9);
  --text-secondary: light-dark(#5f5852, #b5afaa);
  --primary: light-dark(#463b38, #f3ede7);
  --on-primary: light-dark(#ffffff, #1c1917);
  --accent: #ea7600;
  --on-accent: #1c1917;
  --accent-text: light-dark(#9a4700, #ffa552);
  --accent-surface: light-dark(#fcefe0, #442c15);
  --accent-stroke: light-dark(#cc6400, #f58a1f);
  --menu: light-dark(#463b38, #332d2a);
  --menu-inactive: light-dark(#d3cbc6, #c4bcb6);
  --menu-indicator: light-dark(#6f6664, #58534f);
  --critical: light-dark(#b4113a, #fda4af);
  --critical-fill: light-dark(#c8103e, #dc1f4b);
  --on-fill: #ffffff;
  --control-height: 48px;
  --control-radius: 14px;
  --card-radius: 22px;
}

.success {
  --tone: light-dark(#046c4e, #34d399);
  --tone-surface: light-dark(#e3f7ee, #193027);
}

.info {
  --tone: light-dark(#2f5a78, #9cc7e6);
  --tone-surface: light-dark(#e6f0f7, #202e39);
}

.warning {
  --tone: light-dark(#735600, #fadb5f);
  --tone-surface: light-dark(#fef6cd, #3a3217);
}

.critical {
  --tone: var(--critical);
  --tone-surface: light-dark(#ffe9ec, #421c22);
}

.neutral {
  --tone: light-dark(#57534e, #c9c4bf);
  --tone-surface: light-dark(#edebe9, #34302d);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  min-height: 100vh;
  background: radial-gradient(900px 520px at 90% 0, var(--background-gradient), transparent)
    no-repeat var(--background);
  color: var(--text-primary);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 1.875rem;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
}

p {
  color: var(--text-secondary);
}

strong {
  font-weight: 600;
}

a {
  color: inherit;
  text-decoration: none;
}

button,
input,
select,
textarea {
  font: inherit;
}

code {
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
  font-size: 0.8125rem;
}

:focus-visible {
  outline: 2px solid var(--accent-stroke);
  outline-offset: 2px;
}

.ti {
  font-size: 1.25em;
}

.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 400;
}
