export { getVocabulary } from '@domain/vocabulary';
