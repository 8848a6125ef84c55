.field-grid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 16px 20px;
  margin-bottom: 8px;
}

.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field.wide {
  grid-column: 1 / -1;
}

.field label,
.field legend {
  font-size: 0.875rem;
  font-weight: 600;
}

.field legend {
  padding: 0 0 6px;
}

.field-error {
  color: var(--critical);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field > :is(input:not([type="checkbox"]), select, textarea) {
  width: 100%;
  height: var(--control-height);
  padding: 0 14px;
  border: 1px solid var(--field-border, var(--border-strong));
  border-radius: var(--control-radius);
  outline-offset: -1px;
  background-color: var(--field-background, var(--surface));
  color: inherit;
}

.field > textarea[name] {
  height: 128px;
  padding-block: 12px;
  resize: vertical;
}

.field > select[name],
.field .select2 .select2-selection--single {
  padding-right: 36px;
  appearance: none;
  background-image: url("chevron-down.svg");
  background-position: right 12px center;
  background-repeat: no-repeat;
}

.field:has([aria-invalid="true"]) {
  --field-border: var(--critical);
  --accent-stroke: var(--critical);
}

.field:has(> [readonly], > :disabled) {
  --field-border: transparent;
  --field-background: var(--surface-muted);
}

::placeholder {
  color: var(--text-secondary);
}

input[type="checkbox"] {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--primary);
}

.checkbox-list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(150px, 30%), 1fr));
  gap: 8px;
}

.checkbox-list label,
.field.toggle {
  display: flex;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 14px;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
}

/* Extends the label over the whole row. */
.toggle label::after {
  content: "";
  position: absolute;
  inset: 0;
}

@media (width < 600px) {
  .field-grid {
    grid-template-columns: minmax(0, 1fr);
  }
}
