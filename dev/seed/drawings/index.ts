import type { PhotoCategory, PropertyType } from '../../../server/src/domain/appraisal';
import { drawFacade, drawSurroundings } from './facades';
import { getPalette } from './palettes';
import {
  drawBathroom,
  drawBedroom,
  drawKitchen,
  drawLivingRoom,
  drawStorageHall,
  drawUtilityMeters,
} from './rooms';
import { drawRect, drawSvg, PHOTO_HEIGHT, PHOTO_WIDTH } from './svg';

interface PhotoSubject {
  category: PhotoCategory;
  propertyType: PropertyType;
  /** Any non-negative integer; it selects the colors and the layout. */
  variant: number;
}

function drawShapes({ category, propertyType, variant }: PhotoSubject): string[] {
  const palette = getPalette(variant);
  switch (category) {
    case 'facade':
      return drawFacade(propertyType, variant);
    case 'surroundings':
      return drawSurroundings(variant);
    case 'kitchen':
      return drawKitchen(palette);
    case 'bathrooms':
      return drawBathroom(palette);
    case 'other':
      return drawUtilityMeters(palette);
    case 'interior':
      if (propertyType === 'warehouse' || propertyType === 'commercial') {
        return drawStorageHall(palette);
      }
      return variant % 2 ? drawBedroom(palette) : drawLivingRoom(palette);
  }
}

/** Returns an SVG document of PHOTO_WIDTH by PHOTO_HEIGHT pixels. */
export function drawPhotoSvg(subject: PhotoSubject): string {
  return drawSvg(PHOTO_WIDTH, PHOTO_HEIGHT, drawShapes(subject));
}

const DEED_PAGE_LINES = [
  'Compareció la parte vendedora, mayor de edad, y declaró',
  'que transfiere a título de venta el derecho de dominio',
  'que ejerce sobre el inmueble descrito en esta escritura,',
  'junto con sus mejoras, usos y servidumbres.',
  '',
  'LINDEROS. Por el norte, con la vía pública; por el sur,',
  'con el lote doce; por el oriente, con el lote nueve; y por',
  'el occidente, con zona verde de la misma urbanización.',
  '',
  'El inmueble se encuentra libre de embargos, hipotecas',
  'y pleitos pendientes. Leído este instrumento, las partes',
  'lo aprueban y lo firman ante el notario.',
];

/** Returns an SVG document of a deed's page on a table, 900 by 1200 pixels. */
export function drawDocumentPageSvg(pageNumber: number): string {
  const drawText = (y: number, attributes: string, text: string): string =>
    `<text y="${y}" ${attributes} font-family="Georgia, serif" fill="#26231E">${text}</text>`;
  const centered = 'x="450" text-anchor="middle"';
  return drawSvg(900, 1200, [
    drawRect([0, 0, 900, 1200], '#9A6B45'),
    drawRect([40, 40, 820, 1120], '#FBF9F2', 6),
    drawText(170, `${centered} font-size="38" font-weight="bold"`, 'ESCRITURA PÚBLICA'),
    ...DEED_PAGE_LINES.map((line, index) =>
      drawText(280 + index * 54, 'x="100" font-size="24"', line),
    ),
    drawText(1080, `${centered} font-size="44" font-weight="bold"`, `Hoja ${pageNumber}`),
  ]);
}
