import { isCaptureLink, readCaptureLink } from './capture-link';

test.each([
  ['voiceplanner://capture', true],
  ['VoicePlanner:///Capture/?list=A#x', true],
  ['http://localhost:4000/capture?text=a', true],
  ['voiceplanner://captured', false],
  ['voiceplanner://tasks?next=capture', false],
  ['voiceplanner://capture/save', false],
  ['https://example.com/x/capture', false],
])('%s is the capture link: %s', (url, expected) => expect(isCaptureLink(url)).toBe(expected));

test.each([
  ['', {}],
  ['list=Weekend+%20jobs&type=Journal', { preset: { list: 'Weekend jobs', type: 'journal' } }],
  ['type=expense', { preset: { type: 'transaction' } }],
  ['mode=type', { typing: true }],
  ['text=caf%C3%A9%20%26%20%3Cb%3E%0Anext', { text: 'café & <b>\nnext' }],
  ['text=100%', { text: '100%' }],
  ['text=a%00%E2%80%AEb', { text: 'ab' }],
  ['text=', { text: '' }],
  ['save=1&autoSave=true&origin=mic&mode=silent', {}],
  [`type=constructor&list=${'x'.repeat(51)}`, {}],
  ['type=task_change&list=%20', {}],
])('?%s', (query, expected) =>
  expect(readCaptureLink(`voiceplanner://capture?${query}`)).toEqual({ preset: null, typing: false, ...expected }),
);
