function setUpPicker(select) {
  const { optionsUrl } = select.dataset;
  const picker = window.jQuery(select).select2({
    theme: "sitewarden",
    width: "100%",
    placeholder: "",
    ajax: optionsUrl && { url: optionsUrl, delay: 150 },
  });
  // Select2 reports changes through jQuery only, which native listeners do not receive.
  picker.on("change", () => select.dispatchEvent(new Event("input", { bubbles: true })));
  picker
    .next()
    .find("[role=combobox]")
    .removeAttr("aria-labelledby")
    .attr("aria-label", select.labels[0].textContent)
    .attr("aria-describedby", select.getAttribute("aria-describedby"));
}

function guardUnsavedChanges(form) {
  let hasChanges = "unsaved" in form.dataset;
  form.addEventListener("input", () => (hasChanges = true));
  form.addEventListener("submit", () => (hasChanges = false));
  window.addEventListener("beforeunload", (event) => {
    if (hasChanges) event.preventDefault();
  });
}

function setUpDeviceSelection(selectAllCheckbox) {
  const checkboxes = [...document.querySelectorAll("[form=label-form]")];

  function showSelection() {
    const count = checkboxes.filter((checkbox) => checkbox.checked).length;
    selectAllCheckbox.checked = count === checkboxes.length;
    selectAllCheckbox.indeterminate = count > 0 && count < checkboxes.length;
    document.querySelector("#label-button-text").textContent =
      count === 1 ? "Print 1 label" : `Print ${count || "all"} labels`;
  }

  selectAllCheckbox.addEventListener("change", () => {
    for (const checkbox of checkboxes) checkbox.checked = selectAllCheckbox.checked;
  });
  selectAllCheckbox.closest("table").addEventListener("change", showSelection);
  window.addEventListener("pageshow", showSelection);
}

function setUpDialogButton(button) {
  button.addEventListener("click", () =>
    document.getElementById(button.dataset.dialog).showModal(),
  );
}

/** A second submission of a new record would report its own ID as a duplicate. */
function ignoreDoubleClick(button) {
  button.addEventListener("click", (event) => {
    if (event.detail > 1) event.preventDefault();
  });
}

document.querySelectorAll("select[data-searchable]").forEach(setUpPicker);
document.querySelectorAll("#record-form").forEach(guardUnsavedChanges);
document.querySelectorAll("#select-all").forEach(setUpDeviceSelection);
document.querySelectorAll("[data-dialog]").forEach(setUpDialogButton);
document.querySelectorAll("form[method=post] .button").forEach(ignoreDoubleClick);
document.querySelector("#print-button")?.addEventListener("click", () => window.print());
document.querySelector("[aria-invalid=true]")?.focus();
