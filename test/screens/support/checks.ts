import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

/** Returns one line for each element with a serious or critical axe violation. */
export async function findAxeViolations(page: Page) {
  // The app has no frames, so legacy mode loses nothing and saves opening a second page per run.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) =>
      nodes.map(
        (node) =>
          `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')} ${node.failureSummary}`,
      ),
    );
}

/**
 * Returns the text of each element that crosses the left or right edge of the app's column.
 * The column clips its content, so the document's own scrollWidth would never show an overflow.
 */
export function findHorizontalOverflow(page: Page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const column = document.querySelector('[role="main"]')!.getBoundingClientRect();

    function isInHorizontalScroller({ parentElement: parent }: Element): boolean {
      if (!parent) return false;
      // A ScrollView that only code scrolls (scrollEnabled={false}) has `touch-action: none`.
      const { overflowX, touchAction } = getComputedStyle(parent);
      const isScroller =
        /auto|scroll/.test(overflowX) || (overflowX === 'hidden' && touchAction === 'none');
      return isScroller || isInHorizontalScroller(parent);
    }

    function crossesColumnEdge(element: Element) {
      const { left, right, width, height } = element.getBoundingClientRect();
      if (width === 0 || height === 0) return false;
      return left < column.left - TOLERANCE_PX || right > column.right + TOLERANCE_PX;
    }

    // react-native-web sets `dir` on every Text and TextInput.
    return [...document.body.querySelectorAll('[dir], img, input, [role="button"]')]
      .filter((element) => crossesColumnEdge(element) && !isInHorizontalScroller(element))
      .map((element) => element.ariaLabel || element.textContent || element.tagName);
  });
}
