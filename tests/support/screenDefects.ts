/** Checks that apply to any screen. Each returns a description of every defect that it finds. */
import axe from 'axe-core';

const SERIOUS_IMPACTS = ['serious', 'critical'];

const RAW_TEXT_PATTERNS = {
  'translation key': /^([a-z]\w+:)?[a-z]\w+(\.[a-z]\w+)+$(?<!\.(ar|com|test|localhost))/,
  'unfilled placeholder': /\{\{|\}\}/,
  'JavaScript value': /\b(undefined|null|NaN|Infinity|true|false|Invalid Date)\b|\[object /,
  identifier: /^[a-z]+([A-Z][a-z]+|_[a-z]+)+$/,
  'English status': /^(new|open|closed|draft|sent|paid|pending|active|cancelled|cash)$/,
  'UUID outside a URL': /(?<!\/)\b[0-9a-f]{8}-[0-9a-f]{4}-[0-9a-f]{4}-/,
  'ISO date': /\b\d{4}-\d{2}-\d{2}(T|\b)/,
};

/** Every line of visible text, and every label that a screen reader would say. */
export function readScreenText(page) {
  return page.evaluate(() => [
    ...document.body.innerText.split('\n'),
    ...Array.from(document.querySelectorAll('[aria-label]'), (element) => element.ariaLabel),
  ]);
}

export function findRawText(lines) {
  return Object.entries(RAW_TEXT_PATTERNS).flatMap(([kind, pattern]) =>
    lines.filter((line) => pattern.test(line)).map((line) => `${kind}: ${line}`),
  );
}

/** Elements that cross a side of the window, except in a row that is meant to scroll sideways. */
export function findHorizontalOverflow(page) {
  return page.evaluate(() => {
    const elements = Array.from(document.querySelectorAll('#root :not(svg *)'));
    const scrollingRows = elements.filter((element) => {
      const { overflowX, overflowY } = getComputedStyle(element);
      return overflowX === 'auto' && overflowY === 'hidden';
    });
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > window.innerWidth + 1;
      })
      .filter((element) => !scrollingRows.some((row) => row.contains(element)))
      .map((element) => `overflow: <${element.localName}> ${element.textContent.slice(0, 60)}`);
  });
}

/** Words, amounts, dates, CUITs and document numbers that are broken over two lines. */
export function findBrokenWords(page) {
  return page.evaluate(() => {
    // An email address or a URL is not matched, since it may break anywhere.
    const wordPattern =
      /(?<!\S)(\p{L}+|−?\$\s[\d.,]*\d|\d{2}\/\d{2}\/\d{4}|\d+(-\d+)+)(?=[.,:]?(\s|$))/gu;
    const walker = document.createTreeWalker(document.getElementById('root'), NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const defects = [];
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent.matchAll(wordPattern)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineCount = new Set(Array.from(range.getClientRects(), ({ top }) => top)).size;
        if (lineCount > 1) defects.push(`broken word: ${word}`);
      }
    }
    return defects;
  });
}

/** Text under the 12 px that LOOK.md sets as the minimum. */
export function findSmallText(page) {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('#root [dir]'))
      .filter((element) => parseFloat(getComputedStyle(element).fontSize) < 12)
      .filter((element) => element.checkVisibility())
      .map((element) => `small text: ${element.textContent}`),
  );
}

/** Scrolling areas that the fixed parts of their screen leave too little height to be used. */
export function findCrampedScrollers(page) {
  return page.evaluate(() =>
    Array.from(document.querySelectorAll('#root div'))
      .filter(({ clientHeight, scrollHeight }) => clientHeight < 120 && scrollHeight > 120)
      .filter((element) => getComputedStyle(element).overflowY === 'auto')
      .map(
        (element) => `${element.clientHeight} px to scroll: ${element.textContent.slice(0, 60)}`,
      ),
  );
}

/** AxeBuilder would evaluate axe again for each screen, which costs more than the analysis. */
export async function injectAxe(page) {
  await page.evaluate(axe.source);
}

export async function findAccessibilityViolations(page) {
  const violations = await page.evaluate(async () => {
    const results = await window.axe.run({ resultTypes: ['violations'], iframes: false });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `axe ${id}: ${html}`));
}
