import type { AxiosStatic } from 'axios';

// The phone presets resolve axios to its browser build, which has no Node transport.
export const nodeAxios: AxiosStatic = require('axios/dist/node/axios.cjs');
