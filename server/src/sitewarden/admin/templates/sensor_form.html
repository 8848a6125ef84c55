{% extends "form.html" %}

{% block aside %}
  <section class="card stack">
    <h2>Thresholds</h2>
    <p>
      A reading at or above a threshold raises an alert.
      {{ "An empty threshold raises none." if is_edit else "Leave both empty to use the defaults." }}
    </p>
    <table class="compact">
      <thead>
        <tr><th scope="col">Defaults</th><th scope="col">Warning</th><th scope="col">Critical</th></tr>
      </thead>
      <tbody>
        {% for metric in metrics %}
          <tr>
            <td>{{ metric.label }} ({{ metric.unit }})</td>
            <td>{{ metric.default_warning_threshold or "–" }}</td>
            <td>{{ metric.default_critical_threshold or "–" }}</td>
          </tr>
        {% endfor %}
      </tbody>
    </table>
  </section>
{% endblock %}
