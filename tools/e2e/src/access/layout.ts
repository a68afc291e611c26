/**
 * Runs in the page, on the sheet or screen in front. Lists each text that is cut
 * off, split inside a word, out of its box or on top of another.
 */
export function layoutFaults(): string[] {
  const SLACK = 1.5;
  const WORDS = /\p{sc=Latin}+|\p{N}+([.,:/]\p{N}+)*|\p{L}/gu;
  const root = document.querySelector("[aria-modal=true]") ?? document.body;
  const faults = new Set<string>();
  const report = (what: string, text: string | null): void =>
    void faults.add(`${what}: "${text?.trim().slice(0, 50)}"`);
  const isShown = (element: Element): boolean =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }) &&
    !element.closest(
      "[aria-hidden=true]:has([role=heading]), [data-testid=story-stage]",
    );
  const scrolls = (overflow: string): boolean => /auto|scroll/.test(overflow);

  const boxes: { box: DOMRect; text: Text; layer: Element }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const text = walker.currentNode as Text;
    const owner = text.parentElement;
    if (!owner || !/[\p{L}\p{N}]/u.test(text.data) || !isShown(owner)) continue;

    words: for (const { index, 0: word } of text.data.matchAll(WORDS)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const [line, ...rest] = range.getClientRects();
      if (!line) continue;
      // A Riot ID can be longer than any line, so its tag may break.
      if (
        text.data[index - 1] !== "#" &&
        rest.some(({ top }) => top >= line.bottom - SLACK)
      )
        report("split word", word);
      // A word's box is taller than its letters.
      const box = new DOMRect(
        line.x,
        line.y + line.height / 5,
        line.width,
        line.height * 0.6,
      );
      let layer: Element | undefined;
      let movesAcross = false;
      let movesDown = false;
      for (
        let at: Element | null = owner;
        at && root.contains(at);
        at = at.parentElement
      ) {
        const style = getComputedStyle(at);
        if (/^(inline|contents)$/.test(style.display)) continue;
        movesAcross ||= scrolls(style.overflowX) && !scrolls(style.overflowY);
        movesDown ||= scrolls(style.overflowY);
        if (movesAcross || movesDown) layer ??= at;
        // The duel matrix shortens names, which the list below it gives in full.
        if (
          style.textOverflow === "ellipsis" &&
          at.closest("[data-testid=duel-matrix]")
        )
          continue words;
        const { left, right, top, bottom } = at.getBoundingClientRect();
        if (
          (!movesAcross &&
            (box.left < left - SLACK || box.right > right + SLACK)) ||
          (!movesDown && (box.top < top - SLACK || box.bottom > bottom + SLACK))
        )
          report(
            style.overflowX === "visible" ? "out of its box" : "cut off",
            text.data,
          );
        // A carousel's page lies beside the screen until it is swiped in.
        if (at.matches("[data-testid^=__CAROUSEL_ITEM]")) {
          layer = at;
          break;
        }
      }
      boxes.push({ box, text, layer: layer ?? root });
    }
  }

  boxes.forEach((one, index) => {
    for (const other of boxes.slice(index + 1)) {
      const [a, b] = [one.box, other.box];
      if (
        one.layer === other.layer &&
        !one.text.parentElement?.closest("svg") &&
        Math.min(a.right, b.right) - Math.max(a.left, b.left) > SLACK &&
        Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > SLACK
      )
        report("overlap", `${one.text.data} / ${other.text.data}`);
    }
  });

  if (document.documentElement.scrollWidth > innerWidth)
    report("page scrolls sideways", location.pathname);
  return [...faults];
}
