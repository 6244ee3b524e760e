import type es from '../es/history';

export default {} satisfies typeof es;
