import { expect, test } from './app';
import { extremeHome, ordinaryHome, SAMPLE_DAY } from './sample-homes';
import { tourEmptyApp, tourFullApp } from './tour';

/** With SCREENSHOTS set to a folder, every screen is also saved there, at HEIGHT if that is given. */
const folder = process.env.SCREENSHOTS;
const height = Number(process.env.HEIGHT ?? 844);

/** Text that is cut or overlaps, and controls that are smaller than a thumb or have no name. */
function layoutFaults() {
  const shown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"], [role="img"]');
  const texts = [...document.querySelectorAll('[dir="auto"]')].filter(shown).filter((element) => {
    const { left, right } = element.getBoundingClientRect();
    return (
      (element.tagName === 'TEXTAREA' && element.scrollHeight > element.clientHeight + 1) ||
      left < 0 ||
      right > innerWidth + 0.5 ||
      (element.tagName !== 'INPUT' && element.scrollWidth > element.clientWidth + 1)
    );
  });
  const roles = ['button', 'radio', 'checkbox', 'switch', 'tab'].map((role) => `[role="${role}"]`);
  const controls = [...document.querySelectorAll([...roles, 'input', 'textarea'].join())]
    .filter(shown)
    .filter((element) => {
      const box = element.getBoundingClientRect();
      return box.width < 43.5 || box.height < 43.5 || !(element.ariaLabel || element.textContent);
    });
  const overlapping = [...document.querySelectorAll('[role="button"], [role="group"]')]
    .filter(shown)
    .filter((block) => {
      const boxes = [...block.querySelectorAll('div[dir="auto"]')].map((text) =>
        text.getBoundingClientRect(),
      );
      const meet = (a, b) =>
        a.left < b.right - 1 && b.left < a.right - 1 && a.top < b.bottom - 1 && b.top < a.bottom - 1;
      return boxes.some((box, index) => boxes.slice(index + 1).some((other) => meet(box, other)));
    });
  return [...texts, ...controls, ...overlapping].map((element) => element.ariaLabel || element.textContent);
}

for (const [name, build] of Object.entries({ empty: null, ordinary: ordinaryHome, extreme: extremeHome })) {
  for (const width of [390, 320]) {
    for (const colorScheme of folder ? ['light', 'dark'] : [width === 390 ? 'light' : 'dark']) {
      test(`nothing is clipped or too small: ${name}, ${width} wide, ${colorScheme}`, async ({
        app,
        page,
      }) => {
        await page.setViewportSize({ width, height });
        await page.emulateMedia({ colorScheme });
        if (build) await app.seed((await build()).store);
        await app.open(SAMPLE_DAY);
        await (build ? tourFullApp : tourEmptyApp)(app, async (screen) => {
          await page.evaluate(() => document.fonts.ready);
          expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]);
          if (folder)
            await page.screenshot({ path: `${folder}/${name}-${width}-${colorScheme}-${screen}.png` });
        });
      });
    }
  }
}
