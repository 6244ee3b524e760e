import { DARK_METAL, GLASS, getSkyColors, WOOD } from './palettes';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  HIGHLIGHT,
  PHOTO_HEIGHT,
  PHOTO_WIDTH,
  SHADOW,
} from './svg';

/** The y coordinate on which buildings and trees stand. */
export const GROUND_Y = 720;

function drawCloud(x: number, y: number, scale: number): string {
  return drawGroup(x, y, scale, [
    drawRect([-90, 0, 190, 44], '#fff', 22),
    drawCircle(-25, 4, 36, '#fff'),
    drawCircle(28, -6, 46, '#fff'),
  ]);
}

export function drawSky(variant: number): string {
  const [topColor, horizonColor] = getSkyColors(variant);
  const isSunOnLeft = variant % 2 === 1;
  return [
    '<linearGradient id="sky" x2="0" y2="0.8">',
    `<stop stop-color="${topColor}"/><stop offset="1" stop-color="${horizonColor}"/>`,
    '</linearGradient>',
    drawRect([0, 0, PHOTO_WIDTH, PHOTO_HEIGHT], 'url(#sky)'),
    drawCircle(isSunOnLeft ? 250 : 950, 130, 58, '#FFF8DC'),
    drawCloud(isSunOnLeft ? 960 : 240, 140, 0.9),
    drawCloud(isSunOnLeft ? 90 : 1110, 270, 0.6),
    drawPath('M0 520Q170 380 360 500T760 470T1200 450V760H0Z', '#5E8FA333'),
    drawPath('M0 600Q260 500 520 590T1200 560V760H0Z', '#6FA47A66'),
  ].join('');
}

export function drawStreet(): string {
  return [
    drawRect([0, GROUND_Y - 24, PHOTO_WIDTH, 50], '#8DB872'),
    drawRect([0, GROUND_Y + 22, PHOTO_WIDTH, 56], '#D8D2C4'),
    drawRepeated(11, (index) => drawStroke(`M${index * 120} 744l-14 52`, SHADOW, 3)),
    drawRect([0, 796, PHOTO_WIDTH, 12], '#B5AF9F'),
    drawRect([0, 808, PHOTO_WIDTH, 92], '#74757A'),
    drawRepeated(6, (index) => drawRect([index * 220 + 20, 866, 120, 9], '#F1E9CF', 4)),
  ].join('');
}

export function drawTree(x: number, scale: number, y = GROUND_Y): string {
  return drawGroup(x, y, scale, [
    drawPath('M-14 6L-9 -170H9L14 6Z', '#6E4A32'),
    drawCircle(-52, -190, 66, '#3F8453'),
    drawCircle(54, -196, 70, '#3F8453'),
    drawCircle(0, -256, 82, '#4F9A5F'),
    drawCircle(-28, -274, 40, '#69AF6E'),
  ]);
}

export function drawPalm(x: number, scale: number): string {
  const drawFrond = (index: number): string => {
    const frond = drawPath('M0 0Q70 -62 150 6Q76 -14 0 0Z', index % 2 ? '#3F8453' : '#57A163');
    const mirror = index < 3 ? 1 : -1;
    const transform = `translate(18 -380) scale(${mirror} 1) rotate(${(index % 3) * 42 - 48})`;
    return `<g transform="${transform}">${frond}</g>`;
  };
  return drawGroup(x, GROUND_Y, scale, [
    drawStroke('M0 0Q-8 -220 18 -380', '#94704C', 20),
    drawRepeated(6, drawFrond),
    drawCircle(18, -372, 15, '#6E4A32'),
  ]);
}

export function drawShrub(x: number, flowerColor: string): string {
  return drawGroup(x, GROUND_Y + 12, 1, [
    drawPath('M-70 0A42 42 0 0 1 -34 -58A44 44 0 0 1 40 -54A38 38 0 0 1 70 0Z', '#3F8453'),
    drawRepeated(5, (index) => drawCircle(index * 22 - 44, -22 - (index % 2) * 26, 7, flowerColor)),
  ]);
}

export function drawWindow(
  [x, y, width, height]: [number, number, number, number],
  frameColor: string,
): string {
  return [
    drawRect([x - 8, y - 8, width + 16, height + 16], frameColor, 4),
    drawRect([x, y, width, height], GLASS),
    drawPath(`M${x} ${y}h${width * 0.7}L${x} ${y + height * 0.8}Z`, HIGHLIGHT),
    drawRect([x + width / 2 - 3, y, 6, height], frameColor),
    drawRect([x - 12, y + height + 8, width + 24, 7], SHADOW),
  ].join('');
}

export function drawRailing(x: number, y: number, width: number, color = DARK_METAL): string {
  const barCount = Math.round(width / 18);
  return [
    drawStroke(`M${x} ${y}h${width}M${x} ${y + 46}h${width}`, color, 6),
    drawRepeated(barCount + 1, (index) =>
      drawStroke(`M${x + (index * width) / barCount} ${y}v46`, color, 4),
    ),
  ].join('');
}

export function drawDoor(x: number, color: string, frameColor: string): string {
  return drawGroup(x, GROUND_Y, 1, [
    drawPath('M-62 0V-140A62 62 0 0 1 62 -140V0Z', frameColor),
    drawPath('M-50 0V-140A50 50 0 0 1 50 -140V0Z', color),
    drawRect([-32, -136, 64, 50], SHADOW, 6),
    drawRect([-32, -66, 64, 48], SHADOW, 6),
    drawCircle(38, -76, 6, '#F2C868'),
    drawRect([-80, 0, 160, 22], '#C4BCAA'),
  ]);
}

export function drawCar(x: number, color: string): string {
  return drawGroup(x, 856, 1, [
    drawPath('M-150 -20V-56Q-148 -72 -108 -76L-70 -124H50L98 -76Q150 -70 152 -48V-20Z', color),
    drawPath('M-88 -78L-62 -112H-14V-78ZM-2 -78V-112H44L76 -78Z', GLASS),
    drawRepeated(2, (index) => drawCircle(index * 176 - 88, -18, 29, '#26282C')),
    drawRepeated(2, (index) => drawCircle(index * 176 - 88, -18, 13, '#D4D6DA')),
  ]);
}

export function drawPottedPlant(x: number, y: number, scale: number): string {
  const drawLeaf = (index: number): string => {
    const leaf = drawPath('M0 0Q-34 -90 0 -170Q34 -90 0 0Z', index % 2 ? '#3F8453' : '#57A163');
    return `<g transform="translate(0 -64) rotate(${index * 19 - 38})">${leaf}</g>`;
  };
  return drawGroup(x, y, scale, [
    drawRepeated(5, drawLeaf),
    drawPath('M-44 -76H44L32 0H-32Z', '#C4683F'),
    drawRect([-50, -84, 100, 16], WOOD, 5),
  ]);
}
