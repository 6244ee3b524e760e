import type es from '../es/errors';

export default {} satisfies typeof es;
