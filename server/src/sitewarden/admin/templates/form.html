{% extends "layout.html" %}
{% from "components.html" import render_error, render_icon with context %}
{% from "fields.html" import render_field with context %}

{% set is_edit = obj is defined %}
{% set list_url = url_for("admin:list", identity=model_view.identity).path ~ "?" ~ request.url.query %}

{% block title %}{{ "Edit" if is_edit else "Add" }} {{ model_view.name | lower }}{% endblock %}

{% block subtitle %}
  <a class="back-link" href="{{ list_url }}">{{ render_icon("arrow-left") }}Back to {{ model_view.name_plural | lower }}</a>
{% endblock %}

{% block content %}
  <div class="columns">
    <form class="card stack" id="record-form" method="post" autocomplete="off" {{ "data-unsaved" if request.method == "POST" }}>
      {# `error` can hold an exception's text, which belongs in the log. #}
      {% if form.errors %}
        {{ render_error("Nothing was saved. Check the marked fields.") }}
      {% elif error is defined %}
        {{ render_error("Something went wrong and nothing was saved. Try again.") }}
      {% endif %}
      <div class="field-grid">
        {% for field in form %}{{ render_field(field, is_edit and field.name in model_view.key_names) }}{% endfor %}
      </div>
      <div class="actions">
        {# SQLAdmin chooses the next page by the value of `save`. #}
        {% block submit_buttons %}
          <button class="button accent" name="save" value="Save">Save</button>
          {% if not is_edit %}
            <button class="button" name="save" value="Save and add another">Save and add another</button>
          {% endif %}
        {% endblock %}
        <a class="button" href="{{ list_url }}">Cancel</a>
      </div>
    </form>
    <aside class="stack">{% block aside %}{% endblock %}</aside>
  </div>
{% endblock %}
