// Draws the app's icons from the mark that the screens use.
import { chromium } from "@playwright/test";
import { MARK } from "../components/ui/mark-shapes";
import { PALETTES } from "../components/ui/tokens";
import { launchOptions } from "../test/chromium";

const { light, dark } = PALETTES;

/** `span` is the mark's share of the width. Android may crop all but the middle 61%. */
const ICONS = {
  icon: { size: 1024, span: 0.78, palette: light, ground: light.card },
  "adaptive-icon": { size: 1024, span: 0.52, palette: light },
  "splash-light": { size: 1024, span: 0.8, palette: light },
  "splash-dark": { size: 1024, span: 0.8, palette: dark },
  favicon: {
    size: 96,
    span: 0.92,
    palette: light,
    ground: light.card,
    radius: "22%",
  },
};

function drawing({ span, palette, ground = "none", radius = 0 }) {
  const pennants = MARK.pennants.map(
    ({ path, colour }) =>
      `<path d="${path}" color="${colour ?? palette.accent}" />`,
  );
  return `<body style="margin: 0">
    <div style="height: 100vh; display: grid; place-items: center; background: ${ground}; border-radius: ${radius}">
      <svg width="${span * 100}%" viewBox="0 0 ${MARK.width} ${MARK.height}" stroke-linejoin="round" stroke-linecap="round">
        <g fill="currentColor" stroke="currentColor" stroke-width="${MARK.rounding}">${pennants.join("")}</g>
        <path d="${MARK.string.path}" fill="none" stroke="${palette.text}" stroke-width="${MARK.string.width}" />
      </svg>
    </div>`;
}

const browser = await chromium.launch(launchOptions);
for (const [name, icon] of Object.entries(ICONS)) {
  const page = await browser.newPage({
    viewport: { width: icon.size, height: icon.size },
  });
  await page.setContent(drawing(icon));
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
