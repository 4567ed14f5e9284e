import { defineBusinessSample } from '../sample';

export const createExportLink = defineBusinessSample();
