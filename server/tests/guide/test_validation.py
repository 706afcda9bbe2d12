import pytest

from flagside.guide.article_parsing import parse_article
from flagside.guide.svg_validation import validate_svg
from tests.guide.builders import build_article_text, build_svg


@pytest.mark.parametrize(
    ("overrides", "cause"),
    [
        ({"title": None}, "needs exactly the keys"),
        ({"author": "a"}, "needs exactly the keys"),
        ({"topic": "cpr"}, "differs from the file name"),
        ({"version": 0}, "version: Input should be greater"),
        ({"body": ""}, "body: String should have at least"),
        ({"body": "[a](http://flagside.example)"}, "not an https or tel URL"),
        ({"body": "![a](https://flagside.example/a.svg)"}, "not a file name"),
        ({"body": "![a](../a.svg)"}, "not a file name"),
        ({"body": "![](a.svg)"}, "no alt text"),
        ({"body": "See ![a](a.svg)"}, "alone in its paragraph"),
        ({"body": "[![a](a.svg)](tel:000)"}, "alone in its paragraph"),
        ({"body": "a <b>b</b>"}, "html_inline is not supported"),
        ({"body": "|a|\n|-|\n|b|"}, "table is not supported"),
    ],
)
def test_invalid_article_is_refused_with_its_cause(overrides, cause):
    with pytest.raises(ValueError, match=cause):
        parse_article("rips", build_article_text(**overrides))


def test_article_without_front_matter_is_refused():
    with pytest.raises(ValueError, match="must start with front matter"):
        parse_article("rips", "## Rips")


def test_repeated_image_is_listed_once():
    text = build_article_text("![a](b.svg)\n\n![a](a.svg)\n\n![a](b.svg)")
    assert parse_article("rips", text).images == ["b.svg", "a.svg"]


@pytest.mark.parametrize(
    ("content", "cause"),
    [
        ('<image href="https://flagside.example/a.png"/>', "<image> is not supported"),
        ('<rect fill="url(https://flagside.example/a#b)"/>', "invalid fill"),
        ('<rect style="fill:#000"/>', "unsupported attribute style"),
        ('<path d="M0 0L5"/>', "invalid d"),
        (f'<path d="M{"11 " * 5000}x"/>', "invalid d"),
        ('<rect width="wide"/>', "invalid width"),
        ("<g>Swim</g>", "text outside <text>"),
        ("<text>A &amp; B</text>", "entities"),
        ("<g>", "invalid XML"),
        ("<g>" * 16 + "</g>" * 16, "nested more than 16"),
    ],
    ids=lambda value: value[:30],
)
def test_unsupported_svg_is_refused_with_its_cause(content, cause):
    with pytest.raises(ValueError, match=cause):
        validate_svg(build_svg(content))


def test_svg_without_a_view_box_is_refused():
    with pytest.raises(ValueError, match="xmlns and viewBox"):
        validate_svg('<svg xmlns="http://www.w3.org/2000/svg"/>')


def test_svg_with_content_after_its_root_is_refused():
    with pytest.raises(ValueError, match="must end with"):
        validate_svg(build_svg() + "<!-- comment -->")
