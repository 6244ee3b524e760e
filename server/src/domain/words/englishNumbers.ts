const BELOW_TWENTY = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen ' +
  'sixteen seventeen eighteen nineteen'
).split(' ');
const TENS_FROM_TWENTY = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES = [
  { size: 1e12, name: 'trillion' },
  { size: 1e9, name: 'billion' },
  { size: 1e6, name: 'million' },
  { size: 1e3, name: 'thousand' },
  { size: 100, name: 'hundred' },
];

/** Spells a non-negative safe integer. */
export function spellEnglishInteger(value: number): string {
  const scale = SCALES.find(({ size }) => value >= size);
  if (scale) {
    const words = `${spellEnglishInteger(Math.floor(value / scale.size))} ${scale.name}`;
    const remainder = value % scale.size;
    return remainder === 0 ? words : `${words} ${spellEnglishInteger(remainder)}`;
  }
  if (value < 20) return BELOW_TWENTY[value] ?? '';
  const tens = TENS_FROM_TWENTY[Math.floor(value / 10) - 2] ?? '';
  return value % 10 === 0 ? tens : `${tens}-${BELOW_TWENTY[value % 10]}`;
}
