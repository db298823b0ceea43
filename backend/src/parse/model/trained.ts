import { unpackModel } from './model';
import weights from './weights.json';

export const trainedModel = unpackModel(weights);
