{% extends "base.html" %}
{% from "components.html" import render_brand, render_flash_messages with context %}
{% from "fields.html" import render_account_form with context %}

{% block title %}Sign in{% endblock %}

{% block body %}
  <main class="standalone stack narrow">
    {{ render_brand() }}
    <h1>Sign in</h1>
    {{ render_flash_messages() }}
    {{ render_account_form(form, "Sign in") }}
    <p class="caption">For administrators only. Site staff sign in with the Sitewarden app.</p>
  </main>
{% endblock %}
