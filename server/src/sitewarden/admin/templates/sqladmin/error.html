{% extends "base.html" %}
{% from "components.html" import render_brand, render_state_message with context %}

{% set heading, advice = {
  400: ("This link isn’t valid", "Check the address, or start again from the overview."),
  403: ("Not available", "The back office doesn’t offer this action."),
  404: ("Page not found", "The address is wrong, or the record was deleted."),
  503: ("The database isn’t answering", "Reload this page in a moment to try again."),
}.get(status_code, (message, "Start again from the overview.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block body %}
  <main class="standalone stack narrow">
    {{ render_brand() }}
    <div class="card stack">
      {{ render_state_message("alert-triangle", heading, advice) }}
      <a class="button accent" href="{{ url_for('admin:index').path }}">Go to overview</a>
    </div>
  </main>
{% endblock %}
