import { defineBusinessSample } from '../sample';

export const getDashboard = defineBusinessSample();
