{% extends "layout.html" %}
{% from "components.html" import render_icon, render_pagination, render_state_message with context %}

{% block title %}Device labels{% endblock %}
{% block subtitle %}For A4 sheets of 21 labels, 63.5 × 38.1 mm. Print at 100% scale.{% endblock %}
{% block head %}<link rel="stylesheet" href="{{ get_static_path('labels.css') }}">{% endblock %}

{% block actions %}
  {% if sheets %}
    <button class="button accent" id="print-button" type="button">{{ render_icon("printer") }}Print</button>
  {% endif %}
{% endblock %}

{% block content %}
  <section class="card list">
    {% if sheets %}
      {{ render_pagination(pagination) }}
    {% else %}
      {{ render_state_message("qrcode", "No labels to print", "Choose devices in the list first.") }}
    {% endif %}
  </section>
  <div class="sheets">
    {% for sheet in sheets %}
      <div class="sheet">
        {% for label in sheet %}
          <figure class="label">
            <img src="{{ label.image_url }}" alt="QR code of {{ label.asset_tag }}">
            <figcaption>
              <strong>{{ label.asset_tag }}</strong>
              <span>{{ label.name }}</span>
              <small>Sitewarden</small>
            </figcaption>
          </figure>
        {% endfor %}
      </div>
    {% endfor %}
  </div>
{% endblock %}
