.card {
  padding: 24px;
  border: 1px solid light-dark(transparent, #ffffff0f);
  border-radius: var(--card-radius);
  background: var(--surface);
  color: inherit;
}

dialog {
  width: 440px;
}

dialog::backdrop {
  background: #1c191780;
}

dialog .button {
  flex: auto;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: var(--control-height);
  padding: 0 20px;
  border: 0;
  border-radius: var(--control-radius);
  background: var(--tone-surface, var(--surface-muted));
  color: var(--tone, var(--text-primary));
  font-weight: 600;
  cursor: pointer;
}

.button:hover {
  filter: brightness(0.95);
}

.button:active {
  filter: brightness(0.88);
}

.button.accent {
  background: var(--accent);
  color: var(--on-accent);
}

.button.primary {
  background: var(--primary);
  color: var(--on-primary);
}

.button.destructive {
  background: var(--critical-fill);
  color: var(--on-fill);
}

.back-link {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  min-height: var(--control-height);
  margin-block: -12px;
  color: var(--accent-text);
  font-weight: 600;
}

.badge,
.banner {
  display: inline-flex;
  align-items: center;
  background: var(--tone-surface);
  color: var(--tone);
  font-weight: 600;
}

.badge {
  gap: 4px;
  padding: 4px 10px 4px 7px;
  border-radius: 13px;
  font-size: 0.8125rem;
}

.banner {
  gap: 10px;
  padding: 14px 16px;
  border-radius: var(--control-radius);
  overflow-wrap: anywhere;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: var(--control-radius);
  background: var(--accent-surface);
  color: var(--accent-text);
  font-size: 1.125rem;
}

.state-message {
  display: grid;
  justify-items: center;
  gap: 6px;
  padding: 48px 16px;
  text-align: center;
}

.state-message .icon-tile {
  width: 72px;
  height: 72px;
  margin-bottom: 10px;
  border-radius: 50%;
  font-size: 1.625rem;
}

.tile {
  display: flex;
  flex-direction: column;
  align-items: start;
  padding: 20px;
}

.tile:hover {
  border-color: var(--accent-stroke);
}

.tile strong {
  margin-top: 12px;
  font-size: 2rem;
  font-weight: 700;
  line-height: 1.2;
}

.tile .badge {
  margin-top: 12px;
}

.task {
  display: grid;
  grid-template-columns: auto 1fr auto;
  align-items: center;
  gap: 14px;
  margin: 4px -10px 0;
  padding: 10px;
  border-radius: var(--control-radius);
}

.task:hover {
  background: var(--surface-muted);
}
