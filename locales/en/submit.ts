import type es from '../es/submit';

export default {} satisfies typeof es;
