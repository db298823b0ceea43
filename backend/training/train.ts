import { writeFileSync } from 'node:fs';

import { readingsOf } from '../src/parse/readings';
import { calibrate, isRight, type Trial } from './calibrate';
import { readCorpus } from './read-corpus';
import { fitModel } from './fit';
import { speechIn } from './judge';

const SEED = 20_270_106;
const FOLDS = 3;

const corpus = readCorpus();
const trials: Trial[] = [];
for (let fold = 0; fold < FOLDS; fold++) {
  // Whole files are held out, since the captures of one file share their writer's habits.
  const isHeldOut = ({ round }: { round: number }): boolean => round % FOLDS === fold;
  const model = fitModel({ ...corpus, captures: corpus.captures.filter((each) => !isHeldOut(each)) }, SEED);
  for (const capture of corpus.captures.filter(isHeldOut)) {
    trials.push({ capture, readings: readingsOf(model, speechIn(capture)) });
  }
}
const calibration = calibrate(trials);
console.log(`Held out: ${trials.filter(isRight).length} of ${trials.length} captures wholly right.`);
console.log(`Auto-save begins at a chance of ${calibration.safeFrom.toFixed(3)}.`);

const layers = Object.entries(fitModel(corpus, SEED).layers).map(([name, layer]) => [name, layer.pack()]);
writeFileSync(
  new URL('../src/parse/model/weights.json', import.meta.url),
  JSON.stringify({ calibration, layers: Object.fromEntries(layers) }),
);
