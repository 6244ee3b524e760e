import type es from '../es/schedule';

export default {} satisfies typeof es;
