import { selectCyclic } from './svg';

export interface Palette {
  wall: string;
  trim: string;
  roof: string;
  accent: string;
  interiorWall: string;
  floor: string;
}

const PALETTES: [Palette, ...Palette[]] = [
  {
    wall: '#F0A058',
    trim: '#FFF6E5',
    roof: '#93402B',
    accent: '#2F6F73',
    interiorWall: '#F7EBD9',
    floor: '#C98F5E',
  },
  {
    wall: '#F4CE5E',
    trim: '#FFFBEE',
    roof: '#7F4A2E',
    accent: '#2C4F7C',
    interiorWall: '#EDF0E4',
    floor: '#B9855A',
  },
  {
    wall: '#DC6A5B',
    trim: '#FFF3E4',
    roof: '#5E3A31',
    accent: '#33604A',
    interiorWall: '#F8E7DF',
    floor: '#D8B48A',
  },
  {
    wall: '#F7F1E4',
    trim: '#D9CDB4',
    roof: '#B5532F',
    accent: '#2B6CA3',
    interiorWall: '#E6EEF2',
    floor: '#CFA878',
  },
  {
    wall: '#6DB5AE',
    trim: '#FBF7EC',
    roof: '#8A4632',
    accent: '#D9822B',
    interiorWall: '#E4F0EA',
    floor: '#BE8E62',
  },
  {
    wall: '#E9B5A6',
    trim: '#FFF8F0',
    roof: '#59606B',
    accent: '#7A3B52',
    interiorWall: '#F5EDE6',
    floor: '#A9774F',
  },
  {
    wall: '#7FA3D1',
    trim: '#FCFAF3',
    roof: '#A04C32',
    accent: '#C79222',
    interiorWall: '#F3F0E6',
    floor: '#D2A06C',
  },
];

const SKIES = [
  ['#8EC9EC', '#DFF1F8'],
  ['#F6C99A', '#FCEFD9'],
  ['#A9BFF0', '#E8EDFB'],
  ['#9FD8D2', '#E9F6EE'],
  ['#7DB8E8', '#FBEEDC'],
] as const;

export const GLASS = '#BFE0EE';
export const DARK_METAL = '#3D434B';
export const WOOD = '#8A5A3A';

export function getPalette(variant: number): Palette {
  return selectCyclic(PALETTES, variant);
}

export function getSkyColors(variant: number): readonly [string, string] {
  return selectCyclic<readonly [string, string]>(SKIES, variant);
}
