{% extends "list.html" %}
{% from "components.html" import render_confirmed_action with context %}

{% block trailing_heading %}<th scope="col" aria-label="Action"></th>{% endblock %}

{% block trailing_cell %}
  <td class="control-cell">
    {% if not row.revoked_at %}
      {{ render_confirmed_action(
        dialog_id="revoke-" ~ row.id,
        label="Revoke",
        url=url_for("admin:view-api-key-revoke_key", pk=row.id),
        question="Revoke “" ~ row.name ~ "”?",
        consequence="Systems that use this key are refused from now on. This can’t be undone.",
      ) }}
    {% endif %}
  </td>
{% endblock %}
