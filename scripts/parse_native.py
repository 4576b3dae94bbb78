"""Exits with an error if a Swift, Ruby, plist, XML or JSON file in argv does not parse."""

import json
import plistlib
import sys
from collections.abc import Callable
from functools import partial
from pathlib import Path
from xml.etree import ElementTree
from xml.parsers.expat import ExpatError

import tree_sitter_ruby
import tree_sitter_swift
from tree_sitter import Language, Parser


def parse_source(grammar: object, source: bytes) -> None:
    """Raises SyntaxError with the line number of the first error in `source`."""
    node = Parser(Language(grammar)).parse(source).root_node
    if node.has_error:
        while invalid_children := [child for child in node.children if child.has_error]:
            node = invalid_children[0]
        raise SyntaxError(f"line {node.start_point.row + 1}")


parse_ruby = partial(parse_source, tree_sitter_ruby.language())
parse_swift = partial(parse_source, tree_sitter_swift.language())

# Keyed by file extension, or by file name where there is no extension.
PARSERS: dict[str, Callable[[bytes], object]] = {
    ".json": json.loads,
    ".plist": plistlib.loads,
    ".podspec": parse_ruby,
    ".swift": parse_swift,
    ".xcprivacy": plistlib.loads,
    ".xcscheme": ElementTree.fromstring,
    ".xml": ElementTree.fromstring,
    "Gemfile": parse_ruby,
    "Podfile": parse_ruby,
}

for path in map(Path, sys.argv[1:]):
    try:
        PARSERS[path.suffix or path.name](path.read_bytes())
    except (ExpatError, SyntaxError, ValueError) as error:
        sys.exit(f"{path} does not parse: {error}")
