import type es from '../es/navigation';

export default {} satisfies typeof es;
