"""Renders a progress report to PDF."""

import base64
import re
from datetime import date
from decimal import Decimal

from jinja2 import Environment, PackageLoader, StrictUndefined

from kasrat.blocking import run_blocking
from kasrat.domain.brand_colors import build_brand_palette
from kasrat.domain.chart_layout import calculate_chart_layout
from kasrat.domain.progress_report import ProgressReport
from kasrat.domain.units import round_half_up
from kasrat.domain.weekly_summary import format_count

# WeasyPrint draws an emoji as an empty box without a color font, and on an opaque tile with one.
EMOJI_PATTERN = re.compile(
    "(?: ?[\u2600-\u27bf\u2b00-\u2bff\U0001f000-\U0001faff][\ufe0f\u200d]*)+"
)


def format_number(value: float, decimal_count: int = 1) -> str:
    return f"{round_half_up(Decimal(str(value)), decimal_count).normalize():,f}"


def format_change(value: float) -> str:
    magnitude = format_number(abs(value))
    return magnitude if magnitude == "0" else f"{'+' if value > 0 else '−'}{magnitude}"


def format_date(value: date, month_pattern: str = "%b %Y") -> str:
    return f"{value.day} {value:{month_pattern}}"


def encode_base64(content: bytes) -> str:
    return base64.b64encode(content).decode()


environment = Environment(
    loader=PackageLoader("kasrat", "templates/report"), autoescape=True, undefined=StrictUndefined
)
environment.filters.update(
    number=format_number,
    change=format_change,
    date=format_date,
    counted=format_count,
    base64=encode_base64,
    chart_layout=calculate_chart_layout,
)


def render_report_html(report: ProgressReport) -> str:
    html = environment.get_template("report.html").render(
        report=report, palette=build_brand_palette(report.brand.color)
    )
    return EMOJI_PATTERN.sub("", html)


def render_report_pdf(report: ProgressReport) -> bytes:
    # The import is slow, so processes that render no report skip it. It must stay outside
    # run_blocking: finding Pango starts a subprocess, which gevent refuses in a pool thread.
    from weasyprint import HTML, URLFetcher

    url_fetcher = URLFetcher(allowed_protocols={"data"})
    pdf: bytes = run_blocking(
        lambda: HTML(string=render_report_html(report), url_fetcher=url_fetcher).write_pdf()
    )
    return pdf
