{% from "charts.html" import change_table, chart_grid, ring, set_bars %}
{% set listed_week_count = 13 %}
{% set charted_lift_count = 4 %}
{% set brand = report.brand %}
{% set unit = report.weight_unit %}
<!doctype html>
<html lang="en-IN">
<head>
  <meta charset="utf-8">
  <title>Progress report for {{ report.client_name }}</title>
  <meta name="author" content="{{ brand.coach_name }}">
  <style>
    :root { --main: {{ palette.main }}; --dark: {{ palette.dark }}; --light: {{ palette.light }}; --tint: {{ palette.tint }}; }
    {% include "report.css" %}
  </style>
</head>
<body>
  <p class="running-footer">{{ (brand.business_name or brand.coach_name) | truncate(45, true, "…") }} · {{ report.client_name | truncate(45, true, "…") }}</p>

  <header>
    <table class="brand"><tr>
      {% if brand.logo_png %}<td class="logo"><img src="data:image/png;base64,{{ brand.logo_png | base64 }}" alt=""></td>{% endif %}
      <td>
        <b>{{ brand.business_name or brand.coach_name }}</b>
        {{ "Coach " ~ brand.coach_name if brand.business_name else "Your coach" }}
      </td>
    </tr></table>
    <p class="eyebrow">Progress report</p>
    <h1 class="{{ 'long' if report.client_name | length > 28 }}">{{ report.client_name }}</h1>
    <p class="period">{{ report.start_date | date("%B %Y") }} to {{ report.end_date | date("%B %Y") }}</p>
  </header>

  <table class="figures"><tr>
    <td class="compliance">
      {{ ring(report.compliance_percent, palette) }}
      {% if report.compliance_percent is none %}<b>–</b>No sets planned
      {% else %}<b>{{ report.compliance_percent }}<small>%</small></b>of planned sets done{% endif %}
    </td>
    <td><b>{{ report.workout_count | number }}</b>{{ "workout" if report.workout_count == 1 else "workouts" }}</td>
    <td><b>{{ report.record_count | number }}</b>{{ "new record" if report.record_count == 1 else "new records" }}</td>
    {% if report.body_weight.change is none %}
      <td><b>{{ report.set_count | number }}</b>{{ "set" if report.set_count == 1 else "sets" }} logged</td>
    {% else %}
      <td><b>{{ report.body_weight.change | change }}<small> {{ unit }}</small></b>body weight</td>
    {% endif %}
  </tr></table>

  {% if report.comment %}
    <section class="comment">
      <p class="eyebrow">From your coach</p>
      <p class="comment-text">{{ report.comment }}</p>
    </section>
  {% endif %}

  <section>
    <h2>Strength <small>Estimated one-rep max, from the best set of each workout</small></h2>
    {% if report.lifts %}{{ chart_grid(report.lifts[:charted_lift_count], palette) }}
    {% else %}<p class="empty">Strength charts begin with the first workout logged with weights.</p>{% endif %}
    {% if report.lifts[charted_lift_count:] %}
      <div class="unbroken">{{ change_table("More lifts", report.lifts[charted_lift_count:]) }}</div>
    {% endif %}
  </section>

  <section class="unbroken">
    <h2>Personal records <small>All-time bests set in this period</small></h2>
    {% if report.records %}
      <table class="data">
        <thead><tr><th>Exercise</th><th>Best set</th><th>Estimated max</th><th>Date</th></tr></thead>
        {% for record in report.records %}
          <tr>
            <td>{{ record.exercise_name }}</td>
            <td class="emphasis">
              {% if record.seconds %}{{ record.seconds // 60 }}:{{ "%02d" % (record.seconds % 60) }} min
              {% elif record.weight %}{{ record.weight | number(2) }} {{ unit }}{{ " assist" if record.is_assisted }} × {{ record.reps }}
              {% else %}{{ record.reps | counted("rep") }}{% endif %}
            </td>
            <td>{{ "–" if record.e1rm is none else record.e1rm | number ~ " " ~ unit }}</td>
            <td>{{ record.date | date }}</td>
          </tr>
        {% endfor %}
      </table>
    {% else %}<p class="empty">No new records in this period. The first time on each exercise sets the mark to beat.</p>{% endif %}
  </section>

  <section class="unbroken">
    <h2>Body <small>From check-ins</small></h2>
    {% set body_charts = [report.body_weight, report.body_fat] | selectattr("points") | list %}
    {% set measurements = report.tape_measurements | selectattr("points") | list %}
    {% if body_charts %}{{ chart_grid(body_charts, palette) }}
    {% else %}<p class="empty">No check-ins in this period. One a week is enough to show a trend.</p>{% endif %}
    {% if measurements %}{{ change_table("Measurement", measurements) }}{% endif %}
  </section>

  <section class="unbroken">
    <h2>Week by week {% if report.weeks | length > listed_week_count %}<small>The latest {{ listed_week_count }} of {{ report.weeks | length }} weeks are listed</small>{% endif %}</h2>
    {% if report.weeks %}
      {{ set_bars(report.weeks, palette) }}
      <table class="data weeks">
        <thead><tr><th>Week of</th><th>Summary</th><th>Weight</th></tr></thead>
        {% for week in report.weeks[-listed_week_count:] | reverse %}
          <tr>
            <td>{{ week.week_start | date("%b") }}</td>
            <td>{{ week.text }}</td>
            <td>{{ "–" if week.weight_change is none else week.weight_change | change ~ " " ~ unit }}</td>
          </tr>
        {% endfor %}
      </table>
    {% else %}<p class="empty">A summary is written when each week ends on Sunday.</p>{% endif %}
  </section>

  <p class="disclaimer">
    This report is advisory and is not medical advice. Kasrat is not a medical device. One-rep maxes are estimates.
    Body fat is a tape-measure trend, not a clinical value. Talk to a doctor about any health concern.
  </p>
</body>
</html>
