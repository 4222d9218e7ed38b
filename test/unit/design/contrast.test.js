import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hex as getContrastRatio } from 'wcag-contrast';
import { COLOR_SCHEMES } from '../../../lib/design/colorSchemes.js';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function assertContrast(foregrounds, backgrounds, minRatio = MIN_TEXT_CONTRAST) {
  for (const foreground of foregrounds) {
    for (const background of backgrounds) {
      const ratio = getContrastRatio(foreground, background);
      assert.ok(ratio >= minRatio, `${foreground} on ${background} has ratio=${ratio}`);
    }
  }
}

for (const [schemeName, colors] of Object.entries(COLOR_SCHEMES)) {
  const { inverse, ...textColors } = colors.foreground;
  const surfaces = [colors.background, colors.card, colors.sheet];
  const tones = Object.keys(colors.tint);

  test(`${schemeName}: every text color reaches 4.5:1 on every surface`, () => {
    assertContrast(Object.values(textColors), [...surfaces, colors.fill]);
  });

  test(`${schemeName}: every text color reaches 4.5:1 on every tint`, () => {
    assertContrast(Object.values(textColors), Object.values(colors.tint));
  });

  test(`${schemeName}: inverse text reaches 4.5:1 on every solid tone`, () => {
    assertContrast(
      [inverse],
      tones.map((tone) => textColors[tone]),
    );
  });

  test(`${schemeName}: the border of a control reaches 3:1 on every surface`, () => {
    assertContrast([colors.controlBorder], surfaces, MIN_CONTROL_CONTRAST);
  });
}
