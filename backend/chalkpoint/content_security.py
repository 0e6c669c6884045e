"""Content-Security-Policy values. None allows inline code, eval or another origin."""

DEFAULT_POLICY = "default-src 'none'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'"

# react-native-web creates an empty <style> element and fills it through the CSS object model.
EMPTY_STYLE_HASH = "'sha256-47DEQpj8HBSa+/TImW+5JCeuQeRkm5NMpJWZG3hSuFU='"

_ASSET_POLICY = f"{DEFAULT_POLICY}; script-src 'self'; font-src 'self'; img-src 'self'"

PAGE_POLICY = f"{_ASSET_POLICY}; style-src 'self'"
BOARD_POLICY = f"{_ASSET_POLICY}; style-src 'self' {EMPTY_STYLE_HASH}; connect-src 'self'"
