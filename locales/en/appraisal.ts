import type es from '../es/appraisal';

export default {} satisfies typeof es;
