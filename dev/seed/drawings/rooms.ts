import { DARK_METAL, GLASS, WOOD, type Palette } from './palettes';
import { drawPottedPlant, drawWindow } from './scenery';
import {
  drawCircle,
  drawPath,
  drawRect,
  drawRepeated,
  drawStroke,
  HIGHLIGHT,
  PHOTO_WIDTH,
  SHADOW,
} from './svg';

const PORCELAIN = '#FDFDFB';
const STEEL = '#B9C1C7';

function drawEmptyRoom(wallColor: string, floorColor: string): string {
  return [
    drawRect([0, 0, PHOTO_WIDTH, 700], wallColor),
    drawRect([0, 700, PHOTO_WIDTH, 200], floorColor),
    drawRepeated(13, (index) =>
      drawStroke(`M${index * 100} 700L${index * 150 - 300} 900`, SHADOW, 3),
    ),
    drawRect([0, 680, PHOTO_WIDTH, 22], PORCELAIN),
    drawRect([0, 0, PHOTO_WIDTH, 36], HIGHLIGHT),
  ].join('');
}

function drawTiles(y: number, rowCount: number, color: string): string {
  return [
    drawRect([0, y, PHOTO_WIDTH, rowCount * 50], color),
    drawRepeated(rowCount, (row) => drawStroke(`M0 ${y + row * 50}H1200`, HIGHLIGHT, 4)),
    drawRepeated(24, (column) => drawStroke(`M${column * 50} ${y}v${rowCount * 50}`, HIGHLIGHT, 4)),
  ].join('');
}

function drawPendantLamp(x: number, color: string): string {
  return [
    drawStroke(`M${x} 0V110`, DARK_METAL, 5),
    drawCircle(x, 166, 18, '#FFE9A8'),
    drawPath(`M${x - 62} 166a62 62 0 0 1 124 0Z`, color),
  ].join('');
}

function drawPicture(x: number, y: number, palette: Palette): string {
  return [
    drawRect([x, y, 200, 150], WOOD, 4),
    drawRect([x + 10, y + 10, 180, 130], PORCELAIN),
    drawCircle(x + 140, y + 52, 20, palette.wall),
    drawPath(`M${x + 22} ${y + 128}l50 -76l40 50l24 -24l42 50Z`, palette.accent),
  ].join('');
}

export function drawLivingRoom(palette: Palette): string[] {
  return [
    drawEmptyRoom(palette.interiorWall, palette.floor),
    drawWindow([720, 190, 280, 290], PORCELAIN),
    drawRepeated(2, (side) => drawRect([670 + side * 310, 160, 70, 420], palette.wall, 10)),
    drawStroke('M650 160H1070', DARK_METAL, 8),
    drawPicture(300, 250, palette),
    drawPendantLamp(570, palette.roof),
    drawPath('M250 770H900L990 870H160Z', palette.trim),
    drawRect([230, 490, 500, 170], palette.accent, 36),
    drawRect([190, 590, 580, 140], palette.accent, 30),
    drawRepeated(2, (index) => drawRect([255 + index * 228, 620, 222, 56], HIGHLIGHT, 16)),
    drawRepeated(2, (index) => drawRect([270 + index * 320, 530, 100, 88], palette.wall, 20)),
    drawStroke('M240 734v22M720 734v22M480 770l-20 66M680 770l20 66', WOOD, 14),
    drawRect([430, 750, 300, 24], WOOD, 12),
    drawPottedPlant(930, 750, 1.2),
  ];
}

export function drawBedroom(palette: Palette): string[] {
  const drawNightstand = (side: number): string => {
    const x = 200 + side * 680;
    return [
      drawRect([x, 600, 120, 130], WOOD, 8),
      drawRect([x + 14, 618, 92, 42], HIGHLIGHT, 4),
      drawStroke(`M${x + 60} 596v-56`, DARK_METAL, 8),
      drawPath(`M${x + 14} 545l20 -72h52l20 72Z`, '#FFE9A8'),
    ].join('');
  };
  return [
    drawEmptyRoom(palette.interiorWall, palette.floor),
    drawWindow([70, 170, 190, 240], PORCELAIN),
    drawPicture(500, 200, palette),
    drawRect([360, 420, 480, 240], palette.roof, 28),
    drawPath('M370 580H830L900 740H300Z', PORCELAIN),
    drawRepeated(2, (side) => drawRect([400 + side * 210, 520, 190, 86], palette.trim, 30)),
    drawPath('M344 640H856L900 740V820H300V740Z', palette.wall),
    drawPath('M316 704H884L900 740V770H300V740Z', palette.accent),
    drawRepeated(2, drawNightstand),
    drawPottedPlant(1100, 760, 1.1),
  ];
}

export function drawKitchen(palette: Palette): string[] {
  const drawCabinet = (x: number, y: number, height: number): string =>
    drawRect([x, y, 126, height], palette.accent, 5) +
    drawStroke(`M${x + 43} ${y > 400 ? y + 28 : y + height - 24}h40`, palette.trim, 7);
  return [
    drawEmptyRoom(palette.interiorWall, palette.floor),
    drawTiles(340, 4, palette.wall),
    drawRepeated(2, (index) => drawCabinet(130 + index * 132, 150, 180)),
    drawRepeated(2, (index) => drawCabinet(600 + index * 132, 150, 180)),
    drawPath('M460 36h74v200l56 70H404l56 -70Z', STEEL),
    drawRepeated(2, (index) => drawCabinet(130 + index * 132, 550, 190)),
    drawRepeated(2, (index) => drawCabinet(600 + index * 132, 550, 190)),
    drawRect([398, 550, 192, 190], STEEL, 5),
    drawRect([420, 610, 148, 100], DARK_METAL, 8),
    drawRepeated(4, (index) => drawCircle(437 + index * 38, 578, 9, DARK_METAL)),
    drawRect([116, 522, 756, 26], PORCELAIN, 5),
    drawRect([445, 466, 100, 56], palette.roof, 10),
    drawStroke('M436 466h118', DARK_METAL, 8),
    drawStroke('M750 520v-70a30 30 0 0 0 -60 0v10', PORCELAIN, 12),
    drawPottedPlant(220, 522, 0.5),
    drawRect([890, 230, 200, 514], '#D7DDE1', 16),
    drawStroke('M894 420h192M920 330v60M920 452v100', '#8E989F', 8),
  ];
}

export function drawBathroom(palette: Palette): string[] {
  return [
    drawEmptyRoom(palette.interiorWall, '#C9CDCB'),
    drawTiles(380, 6, palette.wall),
    drawCircle(330, 270, 112, WOOD),
    drawCircle(330, 270, 100, GLASS),
    drawStroke('M280 270l70 -70M310 300l70 -70', HIGHLIGHT, 12),
    drawStroke('M330 480v-46h26', DARK_METAL, 10),
    drawPath('M245 478h170q-6 56 -50 56h-70q-44 0 -50 -56Z', PORCELAIN),
    drawRect([200, 532, 260, 196], palette.accent, 8),
    drawStroke('M204 630h252M305 580h50M305 680h50', HIGHLIGHT, 7),
    drawRect([545, 480, 130, 140], PORCELAIN, 14),
    drawPath('M525 622h170q0 70 -48 84l10 50h-94l10 -50q-48 -14 -48 -84Z', PORCELAIN),
    drawRect([518, 610, 184, 20], '#E3E6E6', 10),
    drawStroke('M545 250h130', DARK_METAL, 8),
    drawRect([565, 244, 90, 120], palette.accent, 6),
    drawStroke('M1000 520V170q0 -30 -40 -30h-50v30M872 180h76', DARK_METAL, 12),
    drawRect([770, 100, 320, 640], '#D5EEF577'),
    drawStroke('M770 740V100H1090V740M800 400v80', STEEL, 9),
    drawRect([755, 734, 350, 26], PORCELAIN, 6),
    drawRect([220, 790, 300, 56], palette.trim, 24),
  ];
}

export function drawStorageHall(palette: Palette): string[] {
  const drawBox = (index: number): string => {
    const x = 165 + (index % 8) * 110;
    const height = 70 + ((index * 7) % 3) * 20;
    const y = 400 + Math.floor(index / 8) * 165 - height;
    if (index % 7 === 3) return '';
    return drawRect([x, y, 92, height], '#D2A06C', 4) + drawRect([x + 38, y, 16, 30], HIGHLIGHT);
  };
  return [
    drawEmptyRoom(palette.interiorWall, '#B4B6B3'),
    drawRepeated(10, (index) => drawStroke(`M${index * 120} 40l60 70l60 -70M0 110H1200`, STEEL, 7)),
    drawRepeated(5, (index) => drawRect([130 + index * 195, 150, 160, 70], GLASS, 4)),
    drawRepeated(24, drawBox),
    drawRepeated(3, (index) => drawRect([145, 400 + index * 165, 910, 16], palette.wall)),
    drawRepeated(3, (index) => drawRect([140 + index * 452, 270, 16, 490], palette.accent)),
    drawStroke('M0 830H1200', '#F2C230', 12),
  ];
}

export function drawUtilityMeters(palette: Palette): string[] {
  const drawMeter = (index: number): string => {
    const x = 300 + index * 220;
    return [
      drawStroke(`M${x + 80} 480V690`, STEEL, 16),
      drawRect([x, 250, 160, 240], PORCELAIN, 16),
      drawCircle(x + 80, 340, 58, DARK_METAL),
      drawCircle(x + 80, 340, 49, GLASS),
      drawStroke(`M${x + 80} 340l${index * 26 - 26} -30`, '#C9553F', 6),
      drawRect([x + 30, 424, 100, 34], palette.accent, 5),
    ].join('');
  };
  return [
    drawEmptyRoom(palette.wall, '#C9C3B4'),
    drawRect([260, 210, 680, 320], SHADOW, 20),
    drawRepeated(3, drawMeter),
    drawPottedPlant(150, 760, 1.3),
    drawPottedPlant(1040, 750, 0.9),
  ];
}
