import type es from '../es/tracking';

export default {} satisfies typeof es;
