{% extends "form.html" %}
{% from "components.html" import render_confirmed_action with context %}

{% block aside %}
  <section class="card stack">
    <h2>Entered by mistake?</h2>
    <p>Deleting the entry removes its hours from timesheets and statistics.</p>
    {{ render_confirmed_action(
      dialog_id="delete-dialog",
      label="Delete entry",
      url=url_for("admin:view-timesheet-entry-delete_entry", pk=obj.id),
      question="Delete this entry for " ~ obj.user.display_name ~ "?",
      consequence="This can’t be undone.",
    ) }}
  </section>
{% endblock %}
