import type es from '../es/auth';

export default {} satisfies typeof es;
