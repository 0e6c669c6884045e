import type {Size} from 'drawing/viewport';

export function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`The page has no element with id "${id}".`);
  }
  return element;
}

/** A string in `children` becomes a text node, never markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  attributes: Record<string, string> = {},
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  element.append(...children);
  return element;
}

/** Writing equal text would make a live region speak again. */
export function setText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) {
    element.textContent = text;
  }
}

/** Calls `onResize` with the first size of `element` and each later one, unless it is empty. */
export function observeSize(
  element: HTMLElement,
  onResize: (size: Size) => void,
): void {
  new ResizeObserver(([{contentRect}]) => {
    const {width, height} = contentRect;
    if (width > 0 && height > 0) {
      onResize({width, height});
    }
  }).observe(element);
}
