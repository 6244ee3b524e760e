export const PHOTO_WIDTH = 1200;
export const PHOTO_HEIGHT = 900;

/** Black or white at low opacity, for shadows and highlights over any color. */
export const SHADOW = '#00000022';
export const HIGHLIGHT = '#ffffff55';

export function drawSvg(width: number, height: number, shapes: string[]): string {
  const size = `width="${width}" height="${height}" viewBox="0 0 ${width} ${height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${shapes.join('')}</svg>`;
}

type Bounds = [x: number, y: number, width: number, height: number];

export function drawRect([x, y, width, height]: Bounds, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function drawPath(pathData: string, fill: string): string {
  return `<path d="${pathData}" fill="${fill}"/>`;
}

export function drawStroke(pathData: string, color: string, width: number): string {
  const style = `fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round"`;
  return `<path d="${pathData}" ${style} stroke-linejoin="round"/>`;
}

export function drawGroup(x: number, y: number, scale: number, shapes: string[]): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">${shapes.join('')}</g>`;
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_item, index) => drawItem(index)).join('');
}

export function selectCyclic<Item>(items: readonly [Item, ...Item[]], index: number): Item {
  return items[index % items.length] ?? items[0];
}
