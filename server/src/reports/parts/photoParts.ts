import type { Canvas } from '../pdf/canvas';
import { joinLines } from '../pdf/fonts';
import type { Block } from '../pdf/pagination';
import { COLORS, COLUMN_GAP, TEXT_STYLES } from '../pdf/styles';
import { createHeading } from '../pdf/textBlocks';
import type { ReportContent } from '../reportContent';

// Three rows with one-line captions fit under the heading of a Letter page.
const FRAME_HEIGHT = 168;
const TITLE_HEIGHT = 17;
const ROW_GAP = 10;

function createPhotoRow(canvas: Canvas, content: ReportContent, firstIndex: number): Block {
  const photos = content.appraisal.photos.slice(firstIndex, firstIndex + 2);
  const labels = content.text.photos;
  const width = (canvas.width - COLUMN_GAP) / 2;
  const captionHeights = photos.map((photo) =>
    canvas.measureHeight(joinLines(photo.caption), TEXT_STYLES.label, width),
  );
  return {
    height: FRAME_HEIGHT + TITLE_HEIGHT + Math.max(...captionHeights) + ROW_GAP,
    draw(y) {
      photos.forEach((photo, index) => {
        const x = canvas.left + index * (width + COLUMN_GAP);
        const image = content.photoImages.get(photo.id);
        if (image) {
          canvas.document.image(image, x, y, {
            fit: [width, FRAME_HEIGHT],
            valign: 'bottom',
          });
        } else {
          canvas.document.rect(x, y, width, FRAME_HEIGHT).fill(COLORS.surface);
          canvas.drawText(labels.unreadable, TEXT_STYLES.label, {
            x,
            y: y + FRAME_HEIGHT / 2,
            width,
            align: 'center',
          });
        }
        const title = `${firstIndex + index + 1}. ${labels.categories[photo.category]}`;
        const titleY = y + FRAME_HEIGHT + 4;
        const captionY = canvas.drawText(title, TEXT_STYLES.cellStrong, { x, y: titleY, width });
        canvas.drawText(joinLines(photo.caption), TEXT_STYLES.label, { x, y: captionY, width });
      });
    },
  };
}

export function* createPhotoBlocks(canvas: Canvas, content: ReportContent): Generator<Block> {
  const photoCount = content.appraisal.photos.length;
  if (photoCount === 0) return;
  yield createHeading(canvas, content.text.photos.heading);
  for (let index = 0; index < photoCount; index += 2) yield createPhotoRow(canvas, content, index);
}
