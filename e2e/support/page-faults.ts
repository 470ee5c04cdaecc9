// These run inside the page, so they can use nothing from outside their own bodies.

/** Each piece of visible text that is cut off, ends in an ellipsis, or has a word split over two lines. */
export function findClippedText(): { text: string; how: string }[] {
  const found: { text: string; how: string }[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();

  function cutBy(element: Element, box: DOMRect): string | undefined {
    // A font's own line is often a little taller than the line height that it is set on.
    const slack = parseFloat(getComputedStyle(element).fontSize) / 4;
    const scrolls = { x: false, y: false };
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, position } = getComputedStyle(parent);
      const frame = parent.getBoundingClientRect();
      scrolls.x ||= /auto|scroll/.test(overflowX);
      scrolls.y ||= /auto|scroll/.test(overflowY);
      const pastSide = box.left < frame.left - 1 || box.right > frame.right + 1;
      const pastEnd = box.top < frame.top - slack || box.bottom > frame.bottom + slack;
      if (!scrolls.x && overflowX !== 'visible' && pastSide) return 'is cut at the side';
      if (!scrolls.y && overflowY !== 'visible' && pastEnd) return 'is cut at the top or foot';
      if (position === 'fixed') break;
    }
    if (!scrolls.x && (box.left < -1 || box.right > innerWidth + 1)) return 'runs off the side of the screen';
    if (!scrolls.y && (box.top < -slack || box.bottom > innerHeight + slack)) return 'runs off the screen';
  }

  function splitWord(node: Node): string | undefined {
    for (const { 0: word, index } of (node.textContent ?? '').matchAll(
      /(?<!\S)\p{L}{2,}(?=[.,:;?!]?(\s|$))/gu,
    )) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)));
      if (lines.size > 1) return `splits "${word}" over two lines`;
    }
  }

  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const [element, text] = [node.parentElement, node.textContent?.trim()];
    if (!element || !text || element.closest('[aria-hidden="true"], [inert], .leaflet-map-pane')) continue;
    if (!element.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    range.selectNodeContents(node);
    const box = range.getBoundingClientRect();
    const how = box.width > 0 ? (cutBy(element, box) ?? splitWord(node)) : undefined;
    if (how) found.push({ text, how });
  }
  return found;
}

/** Everything that a person or a screen reader is given to read. */
export function readableText(): string {
  const spoken = [...document.querySelectorAll('[aria-label], [placeholder], [alt], [title]')].flatMap(
    (element) =>
      ['aria-label', 'placeholder', 'alt', 'title'].map((name) => element.getAttribute(name) ?? ''),
  );
  return [document.title, document.body.innerText, ...spoken].join('\n');
}

/** How much taller the window would have to be to show all that scrolls. */
export function heightOutOfView(): number {
  const scrollers = [...document.querySelectorAll('*')].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(0, ...scrollers.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
}
