import pytest

from kasrat.domain.brand_colors import build_brand_palette, calculate_contrast_with_white


def test_legible_color_is_kept():
    assert build_brand_palette("#C2481C").main == "#C2481C"


@pytest.mark.parametrize("color", ["#FFFFFF", "#FFE600", "#7FDBFF"])
def test_light_color_is_darkened_for_white_text(color):
    palette = build_brand_palette(color)

    assert 4.5 <= calculate_contrast_with_white(palette.main) < 5.2
