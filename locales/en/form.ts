import type es from '../es/form';

export default {} satisfies typeof es;
