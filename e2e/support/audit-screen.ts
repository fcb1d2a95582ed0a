import path from "node:path";
import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const LAYOUTS = [
  { name: "320", width: 320, height: 568 },
  { name: "390", width: 390, height: 844, runsAxe: true },
  { name: "390-large-text", width: 390, height: 844, fontSize: "200%" },
  { name: "768", width: 768, height: 1024 },
  { name: "1280", width: 1280, height: 800, runsAxe: true },
];

async function applyLayout(page, { width, height, fontSize = "" }) {
  await page.setViewportSize({ width, height });
  await page.evaluate(async (rootFontSize) => {
    document.documentElement.style.fontSize = rootFontSize;
    await document.fonts.ready;
    // A resize reaches React in one frame and onLayout in the following ones.
    for (let frame = 0; frame < 4; frame++)
      await new Promise(requestAnimationFrame);
  }, fontSize);
}

/** Runs in the page. Lists text that extends past the viewport and cannot be scrolled to. */
function findClippedText() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));

  return [...document.querySelectorAll("[dir=auto]")]
    .filter((element) => {
      const { left, right, width } = element.getBoundingClientRect();
      return (
        width > 0 &&
        (left < -1 || right > window.innerWidth + 1) &&
        !isInHorizontalScroller(element)
      );
    })
    .map((element) => element.textContent || element.ariaLabel);
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(WCAG_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/**
 * Checks the current screen for WCAG 2.2 AA violations and clipped text at each
 * supported width and with 200% text. Saves screenshots when `SCREENSHOT_DIR` is set.
 */
export async function auditScreen(page, screenName) {
  const originalViewport = page.viewportSize();
  for (const layout of LAYOUTS) {
    const label = `${screenName}-${layout.name}`;
    await applyLayout(page, layout);
    if (process.env.SCREENSHOT_DIR) {
      await page.screenshot({
        path: path.join(process.env.SCREENSHOT_DIR, `${label}.png`),
      });
    }
    await expect
      .poll(() => page.evaluate(findClippedText), `clipped text in ${label}`)
      .toEqual([]);
    if (layout.runsAxe)
      expect
        .soft(await findAxeViolations(page), `axe violations in ${label}`)
        .toEqual([]);
  }
  await applyLayout(page, originalViewport);
}
