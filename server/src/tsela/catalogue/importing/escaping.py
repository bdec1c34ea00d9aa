"""Marks text with an apostrophe where a spreadsheet would run it or convert it."""

import re

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "#")
MONTH_NAME = r"(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*+"
# Excel saves the code 02133 as 2133, 3E1 as 3,00E+01, R100 as R100,00 and MAR1 as 01-Mar.
CONVERTIBLE_TEXT = re.compile(
    rf"true|false|(?=\D*+\d)(?:{MONTH_NAME}|[ap]m?|[er\d\s.,:/%$()+-])++", re.IGNORECASE
)


def escape_text(text: str) -> str:
    return f"'{text}" if needs_escaping(text) else text


def unescape_text(text: str) -> str:
    """Reverse `escape_text`. Any other apostrophe stays, as in the Afrikaans article 'n."""
    return text[1:] if text.startswith("'") and needs_escaping(text) else text


def needs_escaping(text: str) -> bool:
    text = text.lstrip("'")
    return text.startswith(FORMULA_PREFIXES) or CONVERTIBLE_TEXT.fullmatch(text) is not None
