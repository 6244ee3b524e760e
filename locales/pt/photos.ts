import type es from '../es/photos';

export default {} satisfies typeof es;
