import type es from '../es/notifications';

export default {} satisfies typeof es;
