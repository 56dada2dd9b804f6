{# WeasyPrint does not shape Devanagari inside SVG, so every label is HTML and SVG holds only shapes. #}

{% macro line_chart(series, palette) %}
  {% set layout = series.points | chart_layout %}
  {% set width, height = 240, 96 %}
  {% set line %}{% for x, y in layout.points %}{{ (x * width / 100) | round(1) }},{{ (y * height / 100) | round(1) }} {% endfor %}{% endset %}
  {% set last_x, last_y = layout.points[-1] %}
  {% set is_multi_year = (layout.date_ticks[-1] - layout.date_ticks[0]).days > 300 %}
  <div class="chart-card">
    <h3>{{ series.title }}</h3>
    <p class="chart-figure">
      {{ series.points[-1].value | number }}<small> {{ series.unit }}</small>
      {% if series.change is none %}<span class="pill">Starting point</span>
      {% elif series.change | change == "0" %}<span class="pill">Steady</span>
      {% else %}<span class="pill">{{ series.change | change }} {{ series.unit }}</span>{% endif %}
    </p>
    <div class="plot">
      {% for value, y in layout.value_ticks %}
        <div class="grid-line" style="top: {{ y }}%"><span>{{ value | number }}</span></div>
      {% endfor %}
      {% if layout.points | length > 1 %}
        <svg viewBox="0 0 {{ width }} {{ height }}" preserveAspectRatio="none">
          <polygon points="0,{{ height }} {{ line }} {{ width }},{{ height }}" fill="{{ palette.main }}" fill-opacity="0.1"/>
          <polyline points="{{ line }}" fill="none" stroke="{{ palette.main }}" stroke-width="2" stroke-linejoin="round"/>
        </svg>
      {% endif %}
      <div class="marker" style="left: {{ last_x }}%; top: {{ last_y }}%"></div>
    </div>
    <div class="date-axis">
      {% for tick in layout.date_ticks %}<span>{{ tick.strftime("%b %Y") if is_multi_year else tick | date("%b") }}</span>{% endfor %}
    </div>
  </div>
{% endmacro %}

{% macro chart_grid(series_list, palette) %}
  {% for row in series_list | batch(2) %}
    <div class="chart-row">{% for series in row %}{{ line_chart(series, palette) | trim }}{% endfor %}</div>
  {% endfor %}
{% endmacro %}

{% macro change_table(heading, series_list) %}
  <table class="data">
    <thead><tr><th>{{ heading }}</th><th>First</th><th>Latest</th><th>Change</th></tr></thead>
    {% for series in series_list %}
      <tr>
        <td>{{ series.title }}</td>
        <td>{{ series.points[0].value | number }} {{ series.unit }}</td>
        <td>{{ series.points[-1].value | number }} {{ series.unit }}</td>
        <td class="emphasis">{{ "–" if series.change is none else series.change | change ~ " " ~ series.unit }}</td>
      </tr>
    {% endfor %}
  </table>
{% endmacro %}

{% macro set_bars(weeks, palette) %}
  {% set max_count = [weeks | map(attribute="sets_done") | max, weeks | map(attribute="sets_prescribed") | max, 1] | max %}
  {% set slot_width = 100 / ([weeks | length, 8] | max) %}
  {% set label_interval = weeks | length // 6 %}
  {% set has_labels = weeks | length <= 14 %}
  <div class="bar-card">
    <div class="bars">
      <svg viewBox="0 0 100 100" preserveAspectRatio="none">
        {% for attribute, color in [("sets_prescribed", palette.light), ("sets_done", palette.main)] %}
          <path fill="{{ color }}" d="{% for week in weeks %}M{{ (loop.index0 + 0.18) * slot_width }} 100v{{ -100 * week[attribute] / max_count }}h{{ 0.64 * slot_width }}V100z{% endfor %}"/>
        {% endfor %}
      </svg>
      {% for week in weeks %}
        {% set center = (loop.index0 + 0.5) * slot_width %}
        {% if has_labels %}
          <b style="left: {{ center }}%; bottom: {{ 100 * ([week.sets_done, week.sets_prescribed] | max) / max_count }}%">{{ week.sets_done }}</b>
        {% endif %}
        {% if has_labels or loop.index0 % label_interval == label_interval // 2 %}
          <span style="left: {{ center }}%">{{ week.week_start | date("%b") if weeks | length <= 40 else week.week_start.strftime("%b %Y") }}</span>
        {% endif %}
      {% endfor %}
    </div>
    <p class="legend"><i></i> Sets logged <i class="planned"></i> Sets planned</p>
  </div>
{% endmacro %}

{% macro ring(percent, palette) %}
  <svg class="ring" viewBox="0 0 40 40">
    <circle cx="20" cy="20" r="16" fill="none" stroke="{{ palette.light }}" stroke-width="6"/>
    {% if percent %}
      <circle cx="20" cy="20" r="16" fill="none" stroke="{{ palette.main }}" stroke-width="6" stroke-linecap="round"
              stroke-dasharray="{{ percent * 1.0053 }} 101" transform="rotate(-90 20 20)"/>
    {% endif %}
  </svg>
{% endmacro %}
