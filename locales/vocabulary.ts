export { getVocabulary, type Vocabulary } from '@domain/vocabulary';
