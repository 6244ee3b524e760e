// Each string is one group of equivalent words, in normalized form, with the full word first.
const COMMON_WORD_GROUPS = [
  'avenida av avda avd ave',
  'general gral',
  'doctor dr',
  'santa sta',
  'santo sto',
  'presidente pdte pte pres',
  'kilometro km',
  'departamento depto dpto',
  'apartamento apto apt',
  'manzana mz mza mzna manz',
  'lote lt',
  'edificio edif ed',
  'interior int',
  'oficina ofic of',
  'esquina esq',
  'urbanizacion urb',
  'conjunto conj cj',
  'bulevar boulevard blvd blvr bv',
  'pasaje pje psj psje',
  'prolongacion prol',
];

const SOUTHERN_CONE_WORD_GROUPS = ['poblacion pob', 'parcela pc', 'diagonal diag'];

const WORD_GROUPS_BY_COUNTRY: Record<string, string[]> = {
  CO: [
    'carrera cra cr kr kra carr',
    'calle cl cll',
    'diagonal dg diag',
    'transversal tv tr transv',
    'autopista autop',
    'vereda vda',
  ],
  MX: [
    'colonia col',
    'calzada calz',
    'carretera carr carret',
    'cerrada cda',
    'privada priv',
    'fraccionamiento fracc',
    'oriente ote',
    'poniente pte',
    'norte nte',
  ],
  PE: ['jiron jr', 'cuadra cdra', 'calle cl ca', 'carretera carr'],
  CL: SOUTHERN_CONE_WORD_GROUPS,
  AR: SOUTHERN_CONE_WORD_GROUPS,
  BR: [
    'rua r',
    'travessa tv trav',
    'alameda al',
    'praca pc pca',
    'rodovia rod',
    'estrada estr',
    'quadra qd',
    'quilometro km',
    'doutor dr',
    'senhora sra',
    'jardim jd',
    'vila vl',
    'bloco bl',
  ],
};

// Equivalent phrases of one or two words. A word stands for its whole group.
const COMMON_PHRASE_GROUPS = [
  ['sn', 's n', 'sin numero', 'sem numero'],
  ['ohiggins', 'o higgins'],
];

const PHRASE_GROUPS_BY_COUNTRY: Record<string, string[][]> = {
  CO: [
    ['ak', 'avenida carrera'],
    ['ac', 'avenida calle'],
  ],
  PE: [['aahh', 'aa hh', 'asentamiento humano']],
};

/** Maps a word, or two words joined by a space, to every word that can replace it. */
type EquivalenceTable = Map<string, string[]>;

const equivalenceTablesByCountry = new Map<string, EquivalenceTable>();

function buildEquivalenceTable(countryCode: string): EquivalenceTable {
  const table: EquivalenceTable = new Map();
  const getGroup = (word: string): string[] => table.get(word) ?? [word];

  for (const group of [...COMMON_WORD_GROUPS, ...(WORD_GROUPS_BY_COUNTRY[countryCode] ?? [])]) {
    const words = group.split(' ');
    for (const word of words) table.set(word, [...getGroup(word), ...words]);
  }

  const phraseGroups = [...COMMON_PHRASE_GROUPS, ...(PHRASE_GROUPS_BY_COUNTRY[countryCode] ?? [])];
  for (const phrases of phraseGroups) {
    const words = phrases.flatMap((phrase) => phrase.split(' ')).flatMap(getGroup);
    for (const phrase of phrases) {
      const [firstWord = '', secondWord] = phrase.split(' ');
      const keys =
        secondWord === undefined
          ? [firstWord]
          : getGroup(firstWord).flatMap((first) =>
              getGroup(secondWord).map((second) => `${first} ${second}`),
            );
      for (const key of keys) table.set(key, words);
    }
  }
  return table;
}

/** Words that countryCode uses in place of phrase, which is one or two normalized words. */
export function listEquivalentWords(phrase: string, countryCode: string): string[] {
  let table = equivalenceTablesByCountry.get(countryCode);
  if (!table) {
    table = buildEquivalenceTable(countryCode);
    equivalenceTablesByCountry.set(countryCode, table);
  }
  return table.get(phrase) ?? [];
}
