import type { PhotoCategory, PropertyType } from '../../server/src/domain/appraisal';
import type { Edit } from '../../server/src/domain/change';
import { renderJpeg } from '../../server/test/support/sampleFiles';
import { hasReviewFindings, uploadDemoFile, type DemoAppraisal } from './demoAppraisal';
import { drawPhotoSvg } from './drawings';
import { PHOTO_HEIGHT, PHOTO_WIDTH } from './drawings/svg';

const HOME_CATEGORIES: PhotoCategory[] = [
  'facade',
  'interior',
  'interior',
  'kitchen',
  'bathrooms',
  'surroundings',
  'other',
  'surroundings',
];
const BUSINESS_CATEGORIES: PhotoCategory[] = [
  'facade',
  'interior',
  'interior',
  'bathrooms',
  'surroundings',
  'other',
  'surroundings',
  'interior',
];

const CATEGORIES: Record<PropertyType, PhotoCategory[]> = {
  house: HOME_CATEGORIES,
  apartment: HOME_CATEGORIES,
  land: ['facade', 'facade', 'surroundings', 'facade', 'surroundings', 'surroundings'],
  commercial: BUSINESS_CATEGORIES,
  warehouse: BUSINESS_CATEGORIES,
};

const CAPTIONS: Record<PhotoCategory, { es: string; pt: string }> = {
  facade: { es: 'Frente del inmueble', pt: 'Frente do imóvel' },
  interior: { es: 'Acabados en buen estado', pt: 'Acabamento em bom estado' },
  kitchen: { es: 'Cocina remodelada', pt: 'Cozinha reformada' },
  bathrooms: { es: 'Baño principal', pt: 'Banheiro social' },
  surroundings: { es: 'Vía de acceso', pt: 'Rua de acesso' },
  other: { es: 'Medidores de servicios', pt: 'Medidores de consumo' },
};

// Rooms repeat between appraisals, and rendering takes most of the seed's time.
const jpegsBySvg = new Map<string, Promise<Buffer>>();

function renderCachedJpeg(svg: string): Promise<Buffer> {
  const jpeg = jpegsBySvg.get(svg) ?? renderJpeg(svg);
  jpegsBySvg.set(svg, jpeg);
  return jpeg;
}

/** Uploads `photoCount` photos, a facade first, and returns the edits that add them. */
export function uploadPhotos(
  demo: DemoAppraisal,
  photoCount: number,
  takenAt: Date,
): Promise<Edit[]> {
  const { propertyType, countryCode } = demo.record;
  const cycle = CATEGORIES[propertyType];
  const categories = [...cycle, ...cycle].slice(0, photoCount);
  return Promise.all(
    categories.map(async (category, index): Promise<Edit> => {
      const order = categories.slice(0, index).filter((item) => item === category).length;
      const variant = (category === 'surroundings' ? demo.variant % 6 : demo.variant) + order;
      const jpeg = await renderCachedJpeg(drawPhotoSvg({ category, propertyType, variant }));
      return {
        entity: 'photo',
        op: 'upsert',
        entityId: await uploadDemoFile(demo, 'photo', jpeg),
        payload: {
          category,
          caption: order === 0 ? CAPTIONS[category][countryCode === 'BR' ? 'pt' : 'es'] : '',
          width: PHOTO_WIDTH,
          height: PHOTO_HEIGHT,
          takenAt: new Date(takenAt.getTime() + index * 3 * 60_000).toISOString(),
          lat: demo.lat,
          lng: demo.lng,
          origin: hasReviewFindings(demo.variant) && index % 3 === 2 ? 'gallery' : 'camera',
        },
      };
    }),
  );
}
