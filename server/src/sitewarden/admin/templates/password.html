{% extends "layout.html" %}
{% from "fields.html" import render_account_form with context %}

{% block title %}Change password{% endblock %}
{% block subtitle %}This signs you out of every browser.{% endblock %}
{% block content %}{{ render_account_form(form, "Change password") }}{% endblock %}
