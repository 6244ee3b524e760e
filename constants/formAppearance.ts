import type { IconName } from './statusAppearance';

const ICONS_BY_SECTION_KEY = new Map<string, IconName>([
  ['legal', 'document-text'],
  ['zone', 'map'],
  ['land', 'resize'],
  ['building', 'home'],
  ['condition', 'construct'],
  ['currency', 'swap-horizontal'],
  ['cost', 'hammer'],
  ['market', 'stats-chart'],
  ['conclusion', 'ribbon'],
]);

export function getSectionIcon(sectionKey: string): IconName {
  return ICONS_BY_SECTION_KEY.get(sectionKey) ?? 'list';
}
