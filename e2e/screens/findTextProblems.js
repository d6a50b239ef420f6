/** Runs in the page. Describes each visible text that is untranslated, cut, split inside a word or overlapped. */
export function findTextProblems() {
  const TOLERANCE_PX = 2;
  const UNTRANSLATED_TEXT = /^[a-z]\w+(\.[a-z]\w+)+$|\{\{|\bundefined\b|\bNaN\b|\[object /;

  /** `match` is a regular expression's match in the text of `node`. */
  function listLineBoxes(node, match) {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function findAncestor(element, isMatch) {
    if (element === document.body || isMatch(getComputedStyle(element))) return element;
    return findAncestor(element.parentElement, isMatch);
  }

  function listVisibleTexts() {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const texts = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const element = node.parentElement;
      const isVisible = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
      // Icons are private-use characters, and a toast covers the header by design.
      if (!isVisible || !/[\p{L}\p{N}]/u.test(node.data) || element.closest('[data-testid=toast]')) continue;
      const clipper = findAncestor(element, (style) => style.overflowX !== 'visible');
      const words = [...node.data.matchAll(/\S+/g)];
      const boxes = words.flatMap((word) => listLineBoxes(node, word));
      texts.push({ node, element, clipper, boxes });
    }
    return texts;
  }

  function isClipped({ clipper, boxes }) {
    const frame = clipper.getBoundingClientRect();
    const { overflowX, overflowY } = getComputedStyle(clipper);
    const isOutsideX = ({ left, right }) => Math.max(frame.left - left, right - frame.right) > TOLERANCE_PX;
    const isOutsideY = ({ top, bottom, height }) =>
      Math.max(frame.top - top, bottom - frame.bottom) > height / 4;
    return (
      (overflowX === 'hidden' && boxes.some(isOutsideX)) || (overflowY === 'hidden' && boxes.some(isOutsideY))
    );
  }

  function isOverflowing({ element, clipper, boxes }) {
    const card = findAncestor(element, (style) => style.borderRadius !== '0px');
    const frame = card.getBoundingClientRect();
    return !card.contains(clipper) && boxes.some(({ right }) => right - frame.right > TOLERANCE_PX);
  }

  function hasSplitWord({ node }) {
    return [...node.data.matchAll(/[\p{Script=Latin}\d]{2,20}/gu)].some(
      (word) => new Set(listLineBoxes(node, word).map(({ top }) => top)).size > 1,
    );
  }

  function areIntersecting(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE_PX && height > first.height / 3;
  }

  function isOverlapped(text, texts) {
    return texts
      .filter((other) => other !== text && other.clipper === text.clipper)
      .some((other) => other.boxes.some((box) => text.boxes.some((ownBox) => areIntersecting(ownBox, box))));
  }

  function findProblem(text, texts) {
    if (UNTRANSLATED_TEXT.test(text.node.data)) return 'untranslated';
    // Text that clips itself has numberOfLines, and ends in an ellipsis.
    if (isClipped(text)) return text.clipper.hasAttribute('dir') ? 'truncated' : 'clipped';
    if (isOverflowing(text)) return 'overflowing';
    if (isOverlapped(text, texts)) return 'overlapping';
    // An address or a key has no spaces at which to wrap.
    return !/[@/_]/.test(text.node.data) && hasSplitWord(text) ? 'split' : null;
  }

  const texts = listVisibleTexts();
  return texts
    .map((text) => ({ kind: findProblem(text, texts), text: text.node.data }))
    .filter(({ kind }) => kind);
}
