import { expect, test } from 'vitest';

import { mentionsSelfHarm } from './mood-crisis';

test.each([
  'I want to kill myself',
  'feeling SUICIDAL again',
  'thinking about suicide',
  'i just wanna die',
  'I don’t want to be here anymore',
  'dont want to live',
  "I don't want to wake up.",
  'I keep thinking of ending it all',
  'going to end it tonight',
  'I could take my own life',
  'they would be better off without me',
  'I wish I was dead',
  "wish I'd never been born",
  'urges to self-harm',
  'selfharming again',
  'I cut myself last night',
  'I feel like hurting my self',
  "I can't go on like this",
  'life isn’t worth living',
  'there is no reason to live',
  'buy milk and then take an overdose',
  'gonna kms',
  'I might kill\nmyself',
])('finds “%s”', (text) => expect(mentionsSelfHarm(text)).toBe(true));

test.each([
  'watch Suicide Squad',
  'this deadline is killing me',
  'cut myself shaving',
  'cut myself some slack',
  'hurt myself at the gym',
  'ran 5 kms',
  "I don't want to live in Boston",
  "can't go on Friday",
  "don't want to wake up early",
  'need to die my hair',
  'need to end it by 5',
  'take myself out for dinner',
  'take my life insurance papers',
  'kill the weeds',
  'feeling sad and tired',
])('passes over “%s”', (text) => expect(mentionsSelfHarm(text)).toBe(false));
