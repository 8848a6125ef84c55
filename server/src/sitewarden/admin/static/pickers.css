/* The Select2 theme that back-office.js selects. */
.select2-container--sitewarden {
  .select2-selection {
    min-height: var(--control-height);
    border: 1px solid var(--field-border, var(--border-strong));
    border-radius: var(--control-radius);
    outline-offset: -1px;
    background-color: var(--field-background, var(--surface));
  }

  .select2-selection:focus-within,
  &.select2-container--open .select2-selection {
    outline: 2px solid var(--accent-stroke);
  }

  .select2-selection--single {
    display: flex;
    align-items: center;
  }

  .select2-selection--single .select2-selection__rendered {
    flex: 1;
    padding: 0 0 0 14px;
  }

  .select2-selection--single .select2-selection__clear {
    order: 1;
    align-self: stretch;
    cursor: pointer;
  }

  .select2-selection--multiple {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 6px;
    padding: 6px;
    cursor: text;
  }

  .select2-selection--multiple .select2-selection__rendered {
    display: contents;
  }

  .select2-selection__choice {
    display: flex;
    flex-direction: row-reverse;
    align-items: center;
    padding-left: 12px;
    border-radius: 10px;
    background: var(--accent-surface);
    color: var(--accent-text);
    font-weight: 600;
    overflow-wrap: anywhere;
  }

  .select2-selection__choice__remove {
    flex: none;
    width: 34px;
    height: 34px;
    border: 0;
    background: none;
    color: inherit;
    cursor: pointer;
  }

  .select2-search--inline {
    display: flex;
    flex: 1;
  }

  .select2-search--inline .select2-search__field {
    height: 1.4em;
    margin: 0 0 0 8px;
    outline: 0;
    font: inherit;
  }

  .select2-dropdown {
    min-width: 260px;
    margin-block: 4px;
    padding: 6px;
    border: 1px solid var(--border);
    border-radius: var(--control-radius);
    background: var(--surface);
    box-shadow: 0 12px 32px #1c191733;
  }

  .select2-search--dropdown .select2-search__field {
    padding: 10px;
    border: 1px solid var(--border-strong);
    border-radius: 10px;
    outline-offset: -1px;
    background: none;
  }

  .select2-results__options {
    max-height: 264px;
    overflow-y: auto;
  }

  .select2-results__option {
    padding: 14px 12px;
    border-radius: 10px;
  }

  .select2-results__option--selected {
    color: var(--accent-text);
    font-weight: 600;
  }

  .select2-results__option--highlighted {
    background: var(--accent-surface);
  }
}
