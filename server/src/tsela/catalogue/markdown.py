"""Converts editors' Markdown to the only HTML that the app may render."""

import nh3
from markdown_it import MarkdownIt

BLOCK_TAGS = {"p", "h1", "h2", "h3", "h4", "ul", "ol", "li", "blockquote", "hr", "pre"}
INLINE_TAGS = {"a", "strong", "em", "code", "br"}
TABLE_TAGS = {"table", "thead", "tbody", "tr", "th", "td"}

PARSER = MarkdownIt("commonmark").enable("table")


def render_markdown(markdown: str) -> str:
    return nh3.clean(
        PARSER.render(markdown),
        tags=BLOCK_TAGS | INLINE_TAGS | TABLE_TAGS,
        attributes={"a": {"href"}, "ol": {"start"}},
        url_schemes={"https", "http", "mailto", "tel"},
        link_rel=None,
    )
