import type es from '../es/list';

export default {} satisfies typeof es;
