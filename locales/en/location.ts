import type es from '../es/location';

export default {} satisfies typeof es;
