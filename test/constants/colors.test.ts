import { COLORS } from '@/constants/colors';

function calculateLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2 contrast of `color` against the background that contrasts least with it. */
function calculateLowestContrast(color: string, backgrounds: string[]) {
  const ratios = backgrounds.map((background) => {
    const luminances = [color, background].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  });
  return Math.min(...ratios);
}

describe.each(Object.entries(COLORS))('the %s scheme', (_scheme, colors) => {
  const surfaces = [colors.pageBackground, colors.surfaceBackground, colors.cardBackground];
  const backgrounds = [...surfaces, colors.insetBackground];
  const { solid, ...tintedTones } = colors.tones;

  it.each(['primaryText', 'secondaryText', 'placeholderText'])(
    'gives %s a contrast of 4.5 on every background',
    (token) => {
      expect(calculateLowestContrast(colors[token], backgrounds)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it.each(Object.entries(tintedTones))(
    'gives the %s tone a contrast of 4.5 on its tint and on every surface',
    (_tone, { color, tint }) => {
      expect(calculateLowestContrast(color, [tint, ...surfaces])).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('gives the solid tone a contrast of 4.5', () => {
    expect(calculateLowestContrast(solid.color, [solid.tint])).toBeGreaterThanOrEqual(4.5);
  });

  it('gives button labels a contrast of 4.5', () => {
    expect(
      calculateLowestContrast(colors.onPrimary, [colors.primary, colors.tones.danger.color]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('gives control outlines a contrast of 3 on every surface', () => {
    expect(calculateLowestContrast(colors.controlOutline, surfaces)).toBeGreaterThanOrEqual(3);
  });
});
