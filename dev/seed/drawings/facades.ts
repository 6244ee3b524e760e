import type { PropertyType } from '../../../server/src/domain/appraisal';
import { DARK_METAL, getPalette, GLASS, WOOD, type Palette } from './palettes';
import {
  drawCar,
  drawDoor,
  drawPalm,
  drawPottedPlant,
  drawRailing,
  drawShrub,
  drawSky,
  drawStreet,
  drawTree,
  drawWindow,
  GROUND_Y,
} from './scenery';
import {
  drawCircle,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  HIGHLIGHT,
  selectCyclic,
  SHADOW,
} from './svg';

function drawTiledRoof(eaveY: number, overhangX: number, color: string): string {
  const width = 1200 - 2 * overhangX;
  return [
    drawRect([overhangX + 50, eaveY, width - 100, 22], SHADOW),
    drawPath(`M${overhangX} ${eaveY}l110 -140h${width - 220}l110 140Z`, color),
    drawRepeated(15, (index) => {
      const topX = overhangX + 110 + (index * (width - 220)) / 14;
      return drawStroke(
        `M${topX} ${eaveY - 138}L${overhangX + (index * width) / 14} ${eaveY - 2}`,
        SHADOW,
        5,
      );
    }),
  ].join('');
}

function drawShutteredWindow(x: number, y: number, palette: Palette): string {
  return (
    drawRect([x - 40, y - 4, 180, 118], palette.accent, 4) +
    drawWindow([x, y, 100, 110], palette.trim)
  );
}

function drawBungalow(palette: Palette): string {
  return [
    drawRect([290, 420, 620, 300], palette.wall),
    drawRect([290, 668, 620, 52], SHADOW),
    drawTiledRoof(420, 240, palette.roof),
    drawShutteredWindow(360, 500, palette),
    drawShutteredWindow(740, 500, palette),
    drawDoor(600, WOOD, palette.trim),
  ].join('');
}

function drawColonialHouse(palette: Palette): string {
  return [
    drawRect([320, 270, 560, 450], palette.wall),
    drawRect([320, 650, 560, 70], palette.accent),
    drawTiledRoof(270, 270, palette.roof),
    drawRepeated(3, (index) => drawWindow([385 + index * 170, 325, 90, 130], palette.trim)),
    drawRect([345, 466, 510, 16], WOOD),
    drawRailing(355, 420, 490, WOOD),
    drawRepeated(2, (index) => drawWindow([385 + index * 340, 535, 90, 95], palette.trim)),
    drawDoor(600, palette.accent, palette.trim),
  ].join('');
}

function drawModernHouse(palette: Palette): string {
  return [
    drawRect([290, 480, 620, 240], palette.trim),
    drawRect([290, 260, 400, 220], palette.wall),
    drawRect([266, 238, 448, 28], DARK_METAL),
    drawWindow([340, 310, 300, 120], DARK_METAL),
    drawRailing(700, 424, 200),
    drawPottedPlant(850, 474, 0.5),
    drawRect([266, 472, 668, 24], DARK_METAL),
    drawWindow([335, 545, 130, 110], DARK_METAL),
    drawRect([515, 535, 96, 185], palette.accent),
    drawStroke('M594 600v56', palette.trim, 6),
    drawRect([655, 535, 220, 185], WOOD),
    drawRepeated(6, (index) => drawStroke(`M657 ${561 + index * 27}h216`, SHADOW, 4)),
  ].join('');
}

function drawHouse(palette: Palette, variant: number): string {
  return selectCyclic([drawBungalow, drawColonialHouse, drawModernHouse], variant)(palette);
}

function drawApartmentBuilding(palette: Palette, variant: number): string {
  const floorCount = 4 + (variant % 2);
  const topY = 590 - floorCount * 102;
  const drawFloor = (index: number): string => {
    const y = topY + 24 + index * 102;
    return [
      drawRepeated(2, (side) => drawWindow([405 + side * 320, y, 70, 56], palette.trim)),
      drawWindow([535, y, 130, 70], palette.trim),
      drawRect([512, y + 42, 176, 38], variant % 3 ? palette.accent : '#7FB7CECC', 3),
    ].join('');
  };
  return [
    drawRect([190, 340, 200, 380], '#C3CBD3'),
    drawRect([810, 280, 190, 440], '#D5CFC6'),
    drawRepeated(12, (index) =>
      drawRect([220 + (index % 2) * 76, 370 + (index >> 1) * 56, 46, 30], HIGHLIGHT),
    ),
    drawRepeated(14, (index) =>
      drawRect([858 + (index % 2) * 70, 310 + (index >> 1) * 56, 44, 30], HIGHLIGHT),
    ),
    drawRect([370, topY, 460, GROUND_Y - topY], palette.wall),
    drawRect([505, topY, 190, GROUND_Y - topY], HIGHLIGHT),
    drawRect([352, topY - 24, 496, 26], palette.roof),
    drawRepeated(floorCount, drawFloor),
    drawRect([370, 606, 460, 114], SHADOW),
    drawWindow([540, 632, 120, 84], DARK_METAL),
    drawRect([495, 600, 210, 20], palette.roof, 4),
  ].join('');
}

function drawLand(palette: Palette, variant: number): string {
  return [
    drawPath('M0 560Q300 500 620 550T1200 530V742H0Z', variant % 2 ? '#A7C274' : '#93BE73'),
    drawPath('M400 570H800L1010 715H190Z', variant % 2 ? '#C9A86F' : '#B5D084'),
    drawRepeated(5, (index) =>
      drawStroke(`M${470 + index * 65} 578L${330 + index * 135} 706`, '#00000014', 10),
    ),
    drawTree(470, 0.55, 560),
    drawTree(770 - (variant % 3) * 80, 0.85, 565),
    drawStroke('M400 545H800L1010 665H190Z', '#6B6258', 3),
    drawStroke('M190 690H1010M400 540v32M800 540v32', '#6B6258', 4),
    drawRepeated(9, (index) => drawRect([184 + index * 102, 648, 13, 76], '#F3EEE2', 3)),
    drawRect([392, 590, 12, 136], WOOD),
    drawRect([318, 510, 160, 100], palette.accent, 8),
    drawStroke('M346 544h104M346 576h66', palette.trim, 12),
  ].join('');
}

function drawShop(palette: Palette, variant: number): string {
  const drawAwningStripe = (index: number): string =>
    drawPath(
      `M${280 + index * 64} 450h64v58a32 26 0 0 1 -64 0Z`,
      index % 2 ? palette.trim : palette.accent,
    );
  const drawProduct = (index: number): string =>
    drawCircle(
      372 + (index % 5) * 56,
      index < 5 ? 594 : 652,
      17,
      selectCyclic(['#E0A43C', '#C9553F', '#6FA85E'], index + variant),
    );
  return [
    drawRect([300, 190, 600, 530], palette.wall),
    drawRect([280, 168, 640, 30], palette.trim),
    drawRepeated(3, (index) => drawWindow([360 + index * 185, 235, 110, 86], palette.trim)),
    drawRect([410, 360, 380, 70], palette.roof, 12),
    drawCircle(460, 395, 19, palette.trim),
    drawStroke('M510 395h110M650 395h90', palette.trim, 18),
    drawRect([326, 520, 316, 170], DARK_METAL),
    drawRect([336, 520, 296, 160], '#FBEFCF'),
    drawRepeated(10, drawProduct),
    drawStroke('M340 614h288M340 672h288', WOOD, 7),
    drawWindow([700, 530, 150, 184], DARK_METAL),
    drawRepeated(10, drawAwningStripe),
  ].join('');
}

function drawWarehouse(palette: Palette, variant: number): string {
  const roofPath = variant % 2 ? 'M220 390Q600 130 980 390' : 'M220 390L600 240L980 390';
  const drawDock = (index: number): string =>
    drawGroup(300 + index * 250, 500, 1, [
      drawRect([-10, -10, 220, 230], DARK_METAL),
      drawRect([0, 0, 200, index ? 130 : 220], palette.accent),
      drawRepeated(index ? 5 : 9, (slat) => drawStroke(`M2 ${22 + slat * 22}h196`, SHADOW, 4)),
    ]);
  return [
    drawPath(`${roofPath}V720H220Z`, '#DDE1E2'),
    drawRepeated(25, (index) => drawStroke(`M${240 + index * 30} 400V718`, '#00000012', 5)),
    drawRect([220, 410, 760, 48], palette.wall),
    drawStroke(roofPath, palette.roof, 26),
    drawRepeated(4, (index) => drawRect([470 + index * 68, 335, 56, 42], GLASS, 3)),
    drawRepeated(2, drawDock),
    drawRepeated(3, (index) =>
      drawRect([572 + index * 54, 672 - (index % 2) * 14, 48, 48 + (index % 2) * 14], '#D2A06C', 3),
    ),
    drawWindow([815, 520, 110, 64], DARK_METAL),
    drawRect([835, 612, 70, 108], palette.roof),
  ].join('');
}

const BUILDING_DRAWERS: Record<PropertyType, (palette: Palette, variant: number) => string> = {
  house: drawHouse,
  apartment: drawApartmentBuilding,
  land: drawLand,
  commercial: drawShop,
  warehouse: drawWarehouse,
};

function drawBuilding(propertyType: PropertyType, variant: number): string {
  return BUILDING_DRAWERS[propertyType](getPalette(variant), variant);
}

export function drawFacade(propertyType: PropertyType, variant: number): string[] {
  const hasShrubs = propertyType === 'house' || propertyType === 'apartment';
  return [
    drawSky(variant),
    drawStreet(),
    drawBuilding(propertyType, variant),
    variant % 2 ? drawPalm(170, 1) : drawTree(150, 1.05),
    variant % 3 ? drawTree(1060, 0.9) : drawPalm(1020, 0.9),
    hasShrubs ? drawShrub(330, '#F28BA8') + drawShrub(915, '#FBE38A') : '',
  ];
}

export function drawSurroundings(variant: number): string[] {
  const neighborTypes = ['house', 'commercial', 'apartment', 'house'] as const;
  const drawNeighbor = (index: number): string =>
    drawGroup(index * 400 - 130, GROUND_Y * 0.45, 0.55, [
      drawBuilding(selectCyclic(neighborTypes, variant + index), variant + index * 2 + 1),
    ]);
  return [
    drawSky(variant),
    drawStreet(),
    drawRepeated(3, drawNeighbor),
    drawTree(400, 0.6),
    drawPalm(795, 0.7),
    drawCar(330 + (variant % 3) * 260, selectCyclic(['#F2C230', '#C9553F', '#3C6FA8'], variant)),
  ];
}
