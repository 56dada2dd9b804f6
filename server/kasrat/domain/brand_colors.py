"""The report's palette, derived from a coach's color."""

from dataclasses import dataclass

DEFAULT_BRAND_COLOR = "#C2481C"
MIN_CONTRAST_RATIO = 4.5
WHITE = "#FFFFFF"
BLACK = "#000000"


@dataclass(frozen=True)
class BrandPalette:
    main: str
    dark: str
    light: str
    tint: str


def mix_colors(color: str, other_color: str, other_share: float) -> str:
    channels = zip(bytes.fromhex(color[1:]), bytes.fromhex(other_color[1:]), strict=True)
    mixed_channels = bytes(round(own + (other - own) * other_share) for own, other in channels)
    return f"#{mixed_channels.hex().upper()}"


def calculate_contrast_with_white(color: str) -> float:
    """Return the WCAG contrast ratio between color and white."""
    red, green, blue = (
        channel / 12.92 if channel <= 0.04045 else ((channel + 0.055) / 1.055) ** 2.4
        for channel in (byte / 255 for byte in bytes.fromhex(color[1:]))
    )
    return float(1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05))


def build_brand_palette(color: str) -> BrandPalette:
    """Return a palette whose main color is darkened until white text on it is legible."""
    while calculate_contrast_with_white(color) < MIN_CONTRAST_RATIO:
        color = mix_colors(color, BLACK, 0.05)
    return BrandPalette(
        main=color,
        dark=mix_colors(color, BLACK, 0.68),
        light=mix_colors(color, WHITE, 0.8),
        tint=mix_colors(color, WHITE, 0.93),
    )
