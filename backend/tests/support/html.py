from dataclasses import dataclass
from html.parser import HTMLParser


@dataclass
class Element:
    tag: str
    attributes: dict[str, str | None]
    text: str = ""


class Document(HTMLParser):
    """The elements of a page in document order, each with the text after its start tag."""

    def __init__(self, html: str) -> None:
        super().__init__()
        self.elements: list[Element] = []
        self._open_element: Element | None = None
        self.feed(html)

    def handle_starttag(self, tag: str, attrs: list[tuple[str, str | None]]) -> None:
        self._open_element = Element(tag, dict(attrs))
        self.elements.append(self._open_element)

    def handle_endtag(self, tag: str) -> None:
        self._open_element = None

    def handle_data(self, data: str) -> None:
        if self._open_element:
            self._open_element.text += data

    def find_all(self, tag: str, **attributes: str) -> list[Element]:
        return [
            element
            for element in self.elements
            if element.tag == tag and attributes.items() <= element.attributes.items()
        ]

    def find(self, tag: str, **attributes: str) -> Element:
        [element] = self.find_all(tag, **attributes)
        return element

    def get_meta_property(self, name: str) -> str:
        return self.find("meta", property=name).attributes["content"] or ""
