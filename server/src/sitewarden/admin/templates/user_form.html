{% extends "form.html" %}
{% from "components.html" import render_confirmed_action with context %}

{% block aside %}
  <section class="card stack">
    <h2>Lost a phone?</h2>
    {% if session_count %}
      <p>{{ obj.display_name }} is signed in on {{ session_count }} {{ "phone" if session_count == 1 else "phones" }}.</p>
      {{ render_confirmed_action(
        dialog_id="sign-out-dialog",
        label="Sign out everywhere",
        url=url_for("admin:view-user-revoke_sessions", pk=obj.id),
        question="Sign " ~ obj.display_name ~ " out?",
        consequence="Every phone loses access at once. They can sign in again with a new code.",
      ) }}
    {% else %}
      <p>{{ obj.display_name }} isn’t signed in on any phone.</p>
    {% endif %}
  </section>
  <form class="card stack" method="post" action="{{ url_for('admin:view-user-reset_limits', pk=obj.id).path }}">
    <h2>Can’t sign in?</h2>
    <p>Too many requests or wrong codes block sign-in for a while. A reset ends the wait.</p>
    <button class="button">Reset sign-in limits</button>
  </form>
{% endblock %}
