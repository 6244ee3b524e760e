import type es from '../es/report';

export default {} satisfies typeof es;
