import { chainEvidence, chancesIn, followEvidence, scoreChain } from '../src/parse/model/chain';
import { itemEvidence, recordEvidence } from '../src/parse/model/evidence';
import type { Evidence, Layer } from '../src/parse/model/layer';
import { QUESTIONS, RECORD_TYPES, untrainedModel, type Model, type Question } from '../src/parse/model/model';
import { softmax } from '../src/parse/model/rows';
import { wordsOf } from '../src/parse/model/words';
import type { Corpus } from './read-corpus';
import { examplesFrom, type Examples } from './examples';
import { Learner, type Pace } from './learner';
import { seeded, type Random } from './random';
import type { Sequence } from './sequences';

const RUNS = 3;
const CHAIN_PASSES = 5;
const CHOICE_PASSES = 10;
const CHAIN_PACE = { facts: 0.14, vectors: 0.09, dropout: 0.3 };
const RECORD_PACE = { facts: 0.2, vectors: 0.25, dropout: 0.45 };
const WORD_PACE = { facts: 0.5, vectors: 0.3, dropout: 0.4 };
const ITEM_PACE = { facts: 0.3, vectors: 0.03, dropout: 0.25 };

/** `right` holds the outputs that are accepted. */
type Choice = { evidence: Evidence; right: number[] };

function fitChoices(layer: Layer, choices: Choice[], pace: Pace, random: Random): void {
  const learner = new Learner(layer, pace, random);
  for (let pass = 0; pass < CHOICE_PASSES; pass++) {
    learner.progress = pass / (CHOICE_PASSES - 1);
    for (const { evidence, right } of random.shuffled(choices)) {
      const thinned = learner.thin(evidence);
      const chances = softmax(layer.score(thinned));
      const accepted = right.reduce((sum, output) => sum + chances[output]!, 0);
      learner.learn(
        thinned,
        chances.map((chance, output) => (right.includes(output) ? chance - chance / accepted : chance)),
      );
    }
  }
}

function fitChain(model: Model, nextSequences: () => Sequence[], random: Random): void {
  const learnerOf = (layer: Layer): Learner => new Learner(layer, CHAIN_PACE, random);
  const { layers } = model;
  const learners = [learnerOf(layers.inside), learnerOf(layers.begin), learnerOf(layers.end), learnerOf(layers.follow)];
  const [inside, begin, end, follow] = learners as [Learner, Learner, Learner, Learner];
  for (let pass = 0; pass < CHAIN_PASSES; pass++) {
    for (const learner of learners) learner.progress = pass / (CHAIN_PASSES - 1);
    for (const { words, runs } of random.shuffled(nextSequences())) {
      const whole = chainEvidence(words);
      const evidence = {
        inside: whole.inside.map((each) => inside.thin(each)),
        begin: whole.begin.map((each) => begin.thin(each)),
        end: whole.end.map((each) => end.thin(each)),
      };
      const errors = chancesIn(scoreChain(model, evidence));
      runs.forEach(({ from, to, type }, index) => {
        const output = RECORD_TYPES.indexOf(type);
        for (let i = from; i < to; i++) errors.inside[i]![output]!--;
        errors.begin[from]![output]!--;
        errors.end[to - 1]![output]!--;
        if (index) errors.follow[RECORD_TYPES.indexOf(runs[index - 1]!.type)]![output]!--;
      });
      words.forEach((_, i) => {
        inside.learn(evidence.inside[i]!, errors.inside[i]!);
        begin.learn(evidence.begin[i]!, [...errors.begin[i]!, errors.begin[i]!.reduce((sum, error) => sum + error)]);
        end.learn(evidence.end[i]!, errors.end[i]!);
      });
      errors.follow.forEach((row, type) => follow.learn(followEvidence(type), row));
    }
  }
}

function choicesFor(question: Question, { records }: Examples): Choice[] {
  const { answers, evidence } = QUESTIONS[question];
  return records.flatMap(({ text, answers: given }) => {
    const right = [given[question]].flat().map((answer) => (answers as readonly unknown[]).indexOf(answer));
    return right.includes(-1) ? [] : [{ evidence: evidence(wordsOf(text)), right }];
  });
}

const itemChoices = ({ lists }: Examples): Choice[] =>
  lists.flatMap(({ words, runs }) =>
    words.slice(1).map((_, before) => ({
      evidence: itemEvidence(words, before + 1),
      right: [runs.some(({ from }) => from === before + 1) ? 1 : 0],
    })),
  );

function fitOnce(corpus: Corpus, seed: number): Model {
  const random = seeded(seed);
  const model = untrainedModel();
  const examples = examplesFrom(corpus, random);
  fitChain(model, examples.nextSequences, random);
  fitChoices(model.layers.item, itemChoices(examples), ITEM_PACE, random);
  for (const question of Object.keys(QUESTIONS) as Question[]) {
    const pace = QUESTIONS[question].evidence === recordEvidence ? RECORD_PACE : WORD_PACE;
    fitChoices(model.layers[question], choicesFor(question, examples), pace, random);
  }
  return model;
}

/** Everything but the calibration. It is the mean of several runs, since one run's errors hang on its luck. */
export function fitModel(corpus: Corpus, seed: number): Model {
  const mean = untrainedModel();
  for (let run = 0; run < RUNS; run++) {
    const layers = Object.values(fitOnce(corpus, seed + run).layers);
    Object.values(mean.layers).forEach(({ weights }, layer) => {
      layers[layer]!.weights.forEach((weight, i) => (weights[i]! += weight / RUNS));
    });
  }
  return mean;
}
