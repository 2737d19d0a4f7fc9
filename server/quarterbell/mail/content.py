"""The layout that all emails share, rendered as plain text and as HTML."""

from dataclasses import dataclass
from html import escape
from pathlib import Path
from string import Template

HTML_LAYOUT = Template(Path(__file__).with_name("layout.html").read_text(encoding="utf-8"))
PARAGRAPH_STYLE = "margin:0 0 12px;font-size:16px;line-height:24px"
CODE_STYLE = "margin:20px 0;font:700 34px Menlo,Consolas,monospace;letter-spacing:6px"


@dataclass(frozen=True)
class MailContent:
    subject: str
    heading: str
    paragraphs: list[str]
    footer: str
    # Shown in large type below the paragraphs.
    code: str | None = None

    def render_text(self) -> str:
        blocks = [self.heading, *self.paragraphs, self.code, self.footer]
        return "\n\n".join(block for block in blocks if block)

    def render_html(self) -> str:
        blocks = [f'<p style="{PARAGRAPH_STYLE}">{escape(text)}</p>' for text in self.paragraphs]
        if self.code:
            blocks.append(f'<p style="{CODE_STYLE}">{escape(self.code)}</p>')
        return HTML_LAYOUT.substitute(
            heading=escape(self.heading), body="\n".join(blocks), footer=escape(self.footer)
        )
