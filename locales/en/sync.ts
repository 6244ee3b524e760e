import type es from '../es/sync';

export default {} satisfies typeof es;
