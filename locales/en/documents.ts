import type es from '../es/documents';

export default {} satisfies typeof es;
