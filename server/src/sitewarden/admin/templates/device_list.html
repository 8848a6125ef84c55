{% extends "list.html" %}

{% block actions %}
  {% if pagination.rows %}
    <form id="label-form" action="{{ url_for('admin:view-device-render_labels').path }}">
      {% for name, value in active_filters %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
      <input type="hidden" name="pageSize" value="{{ model_view.page_size_options | max }}">
      <button class="button primary">{{ render_icon("qrcode") }}<span id="label-button-text">Print all labels</span></button>
    </form>
  {% endif %}
  {{ super() }}
{% endblock %}

{% block leading_heading %}
  <th class="control-cell" scope="col">
    <label><input id="select-all" type="checkbox" aria-label="Select all on this page"></label>
  </th>
{% endblock %}

{% block leading_cell %}
  <td class="control-cell">
    <label><input type="checkbox" form="label-form" name="id" value="{{ row.id }}" aria-label="Select {{ row.asset_tag }}"></label>
  </td>
{% endblock %}
