"""Parses an article file: `key: value` lines between `---` lines, then CommonMark."""

import re

from markdown_it import MarkdownIt
from markdown_it.tree import SyntaxTreeNode
from pydantic import ValidationError

from flagside.guide.schemas import IMAGE_NAME_PATTERN, GuideArticle

FILE_PATTERN = re.compile(r"---\n(?P<front_matter>.*?)\n---\n(?P<body>.*)", re.DOTALL)
FRONT_MATTER_KEYS = ("topic", "title", "summary", "order", "version")
LINK_PATTERN = re.compile(r"https://\S+|tel:\+?\d+")
SUPPORTED_NODE_TYPES = {
    *("root", "heading", "paragraph", "blockquote", "bullet_list", "ordered_list", "list_item"),
    *("inline", "text", "softbreak", "strong", "em", "link", "image"),
}
MARKDOWN_PARSER = MarkdownIt("commonmark").enable("table")


def parse_article(article_id: str, text: str) -> GuideArticle:
    """Raise ValueError, naming the cause, unless the app can show the article."""
    match = FILE_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("the file must start with front matter between two --- lines")
    fields = _parse_front_matter(match["front_matter"])
    if fields["topic"] != article_id:
        raise ValueError(f"topic={fields['topic']!r} differs from the file name")
    nodes = list(SyntaxTreeNode(MARKDOWN_PARSER.parse(match["body"])).walk())
    for node in nodes:
        _validate_node(node)
    images = list(dict.fromkeys(node.attrs["src"] for node in nodes if node.type == "image"))
    try:
        return GuideArticle.model_validate(
            {**fields, "id": article_id, "body": match["body"].strip(), "images": images}
        )
    except ValidationError as error:
        causes = (f"{detail['loc'][0]}: {detail['msg']}" for detail in error.errors())
        raise ValueError("; ".join(causes)) from error


def _parse_front_matter(front_matter: str) -> dict[str, str]:
    entries = [line.partition(":") for line in front_matter.splitlines()]
    if sorted(key for key, _, _ in entries) != sorted(FRONT_MATTER_KEYS):
        raise ValueError(f"front matter needs exactly the keys {', '.join(FRONT_MATTER_KEYS)}")
    return {key: value.strip() for key, _, value in entries}


def _validate_node(node: SyntaxTreeNode) -> None:
    if node.type not in SUPPORTED_NODE_TYPES:
        raise ValueError(f"Markdown of type {node.type} is not supported")
    if node.type == "link" and not LINK_PATTERN.fullmatch(str(node.attrs["href"])):
        raise ValueError(f"link {node.attrs['href']!r} is not an https or tel URL")
    if node.type == "image":
        _validate_image(node)


def _validate_image(node: SyntaxTreeNode) -> None:
    name = str(node.attrs["src"])
    if not re.fullmatch(IMAGE_NAME_PATTERN, name):
        raise ValueError(f"image {name!r} is not a file name such as rip-signs.svg")
    if not node.content.strip():
        raise ValueError(f"image {name} has no alt text")
    if len(node.siblings) > 1 or (node.parent and node.parent.type != "inline"):
        raise ValueError(f"image {name} must be alone in its paragraph")
