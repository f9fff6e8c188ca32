export interface LayoutNode {
  /** The start of the element's text, to identify it in a failure. */
  label: string;
  /** Computed CSS values, such as `auto`, `50%` or `12px`, by property name. */
  style: Record<string, string>;
  width: number;
  height: number;
  /** Set for a leaf: text, an input or a graphic. */
  content?: { unwrappedWidth: number; lineHeight: number };
  children: LayoutNode[];
}

/** Runs in the page, so it can refer to nothing outside its own body. */
export function readLayoutTree(): LayoutNode {
  const layoutPropertyPattern =
    /^(display|position|flex-.*|align-(items|self)|justify-content|overflow-[xy]|.*-gap|(m..-)?(width|height)|(\w+-)?(top|right|bottom|left)(-width|-style)?)$/;
  const propertyNames = [...getComputedStyle(document.body)].filter((name) =>
    layoutPropertyPattern.test(name),
  );

  function measureText(element: HTMLElement) {
    const clone = element.cloneNode(true) as HTMLElement;
    Object.assign(clone.style, { position: 'fixed', width: 'max-content', maxWidth: 'none' });
    document.body.append(clone);
    const unwrappedWidth = clone.getBoundingClientRect().width;
    clone.remove();
    return {
      unwrappedWidth,
      lineHeight: parseFloat(getComputedStyle(element).lineHeight) || element.offsetHeight,
    };
  }

  function readNode(element: HTMLElement): LayoutNode {
    const styleMap = element.computedStyleMap();
    const style = Object.fromEntries(
      propertyNames.map((name) => [name, String(styleMap.get(name))]),
    );
    // Unlike the bounding rectangle, these ignore transforms.
    const width = element.offsetWidth ?? element.clientWidth;
    const height = element.offsetHeight ?? element.clientHeight;
    const node = { label: element.textContent.slice(0, 40), style, width, height, children: [] };
    if (element.matches('svg, img, video, input, textarea')) {
      return { ...node, content: { unwrappedWidth: width, lineHeight: height } };
    }
    if (element.matches('[dir=auto]')) {
      return { ...node, content: measureText(element) };
    }
    return { ...node, children: readChildren(element) };
  }

  function readChildren(element: Element): LayoutNode[] {
    return [...element.children].flatMap((child) => {
      if (getComputedStyle(child).display === 'contents') {
        return readChildren(child);
      }
      return child.checkVisibility() ? [readNode(child as HTMLElement)] : [];
    });
  }

  return readNode(document.body);
}
