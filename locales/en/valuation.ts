import type es from '../es/valuation';

export default {} satisfies typeof es;
