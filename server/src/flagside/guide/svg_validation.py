"""The subset of SVG that the app draws. src/services/guide/svgRules.ts has the same rules.

Values are checked too, because the phone's renderer crashes on a malformed number or path.
"""

import re
from xml.etree import ElementTree

MAX_DEPTH = 16
SVG_NAMESPACE = "{http://www.w3.org/2000/svg}"
TEXT_TAGS = {"text", "tspan"}
ALLOWED_TAGS = TEXT_TAGS | {
    *("svg", "g", "defs", "clipPath", "linearGradient", "radialGradient", "stop"),
    *("path", "rect", "circle", "ellipse", "line"),
}

# The lookaheads leave one way to split a run of digits, so matching takes linear time.
NUMBER = r"-?(?:\d*\.\d+(?!\d)|\d+(?![\d.]))"
ARGUMENT = rf"(?:\s*{NUMBER}(?:\s*,)?)"
FLAG = r"(?:\s*[01](?:\s*,)?)"
PATH_COMMAND = (
    rf"[Zz]|[HhVv]{ARGUMENT}+|[MmLlTt](?:{ARGUMENT}{{2}})+|[SsQq](?:{ARGUMENT}{{4}})+"
    rf"|[Cc](?:{ARGUMENT}{{6}})+|[Aa](?:{ARGUMENT}{{3}}{FLAG}{{2}}{ARGUMENT}{{2}})+"
)
REFERENCE = r"url\(#[\w-]+\)"
COLOR = r"#[\dA-Fa-f]{3}|#[\dA-Fa-f]{6}"
NUMERIC_ATTRIBUTES = (
    *("x", "y", "x1", "y1", "x2", "y2", "cx", "cy", "r", "rx", "ry", "width", "height", "offset"),
    *("opacity", "fill-opacity", "stroke-opacity", "stop-opacity", "stroke-width", "font-size"),
)
VALUE_PATTERNS = dict.fromkeys(NUMERIC_ATTRIBUTES, NUMBER) | {
    "clip-path": REFERENCE,
    "d": rf"(?=[Mm])(?:(?:{PATH_COMMAND})\s*)+",
    "fill": rf"none|{COLOR}|{REFERENCE}",
    "font-family": r"[\w ,-]+",
    "font-weight": r"normal|bold|[1-9]00",
    "id": r"[\w-]+",
    "stop-color": COLOR,
    "stroke": rf"none|{COLOR}|{REFERENCE}",
    "stroke-dasharray": rf"{NUMBER}(?: {NUMBER})*",
    "stroke-linecap": r"butt|round|square",
    "stroke-linejoin": r"bevel|miter|round",
    "text-anchor": r"start|middle|end",
    "transform": rf"(?:(?:translate|scale|rotate|matrix)\({ARGUMENT}+\)\s*)+",
    "viewBox": r"0 0 [1-9]\d{1,3} [1-9]\d{1,3}",
}


def validate_svg(svg: str) -> None:
    """Raise ValueError, naming the cause, unless the app can draw `svg`."""
    if "&" in svg or "<!DOCTYPE" in svg:
        raise ValueError("entities (&) and DOCTYPE are not supported")
    try:
        root = ElementTree.fromstring(svg)
    except ElementTree.ParseError as error:
        raise ValueError(f"invalid XML: {error}") from error
    if root.tag != f"{SVG_NAMESPACE}svg" or "viewBox" not in root.attrib:
        raise ValueError("the root must be <svg> with xmlns and viewBox")
    if not svg.rstrip().endswith("</svg>"):
        raise ValueError("the file must end with </svg>, or the app treats it as truncated")
    _validate_element(root, depth=1)


def _validate_element(element: ElementTree.Element, depth: int) -> None:
    tag = element.tag.removeprefix(SVG_NAMESPACE)
    if tag not in ALLOWED_TAGS:
        raise ValueError(f"<{tag}> is not supported")
    if depth > MAX_DEPTH:
        raise ValueError(f"elements are nested more than {MAX_DEPTH} deep")
    for name, value in element.attrib.items():
        if name not in VALUE_PATTERNS:
            raise ValueError(f"<{tag}> has the unsupported attribute {name}")
        if not re.fullmatch(VALUE_PATTERNS[name], value, re.ASCII):
            raise ValueError(f"<{tag}> has an invalid {name}={value[:40]!r}")
    texts = [element.text, *(child.tail for child in element)]
    if tag not in TEXT_TAGS and any(text and text.strip() for text in texts):
        raise ValueError(f"<{tag}> contains text outside <text>")
    for child in element:
        _validate_element(child, depth + 1)
