import type es from '../es/review';

export default {} satisfies typeof es;
