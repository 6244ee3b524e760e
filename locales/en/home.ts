import type es from '../es/home';

export default {} satisfies typeof es;
