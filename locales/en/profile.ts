import type es from '../es/profile';

export default {} satisfies typeof es;
