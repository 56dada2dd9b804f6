"""Renders a progress report to PDF. Uses no Flask context, so it can run in a thread."""

import base64
from datetime import date
from decimal import Decimal

from jinja2 import Environment, PackageLoader, StrictUndefined

from kasrat.domain.brand_colors import build_brand_palette
from kasrat.domain.chart_layout import calculate_chart_layout
from kasrat.domain.progress_report import ProgressReport
from kasrat.domain.units import round_half_up
from kasrat.domain.weekly_summary import format_count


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


def render_report_pdf(report: ProgressReport) -> bytes:
    # Importing WeasyPrint loads Pango, a cost that processes which render no report avoid.
    from weasyprint import HTML, URLFetcher

    html = environment.get_template("report.html").render(
        report=report, palette=build_brand_palette(report.brand.color)
    )
    document = HTML(string=html, url_fetcher=URLFetcher(allowed_protocols={"data"}))
    pdf: bytes = document.write_pdf()
    return pdf
