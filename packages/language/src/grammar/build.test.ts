import { describe, expect, test } from 'vitest';

import { said, SPEAKER } from '../../../../test/speaker';
import { buildEvent, buildTask, cleanTitle, draftTask, findHighlights } from '.';

const fieldsOf = (text: string) => draftTask(text, SPEAKER).fields;

test.each([
  'Read The 5th Wave',
  'Watch Saturday Night Live',
  'Watch 28 Weeks Later',
  'Buy sun cream',
  'Update the sat nav',
  'March in the parade',
  'Ask May if she may come',
  'Buy Easter eggs',
  "Prepare for tomorrow's meeting",
  'Reply to the email from Monday',
  'Plan the weekend',
  'Write the weekly report',
  'Take it to the 5th floor',
  'Get a second opinion on the first draft',
  'Buy 1/2 lb of ham',
  'Leave it at 10 Mill Road',
  'Look at 3 flats',
  'Preheat the oven at 350',
  'Read pages 10 to 20',
  'Call them at 555-0134',
  'Book a table for 4',
  'Walk for 20 minutes',
  'Cancel friday.com',
  'Read https://example.com/2027/03/04/story-12.50',
  'Email friday@may.org',
  'Open bbc.co.uk/news/5pm',
  'Ask john at may dot org',
  'www.shop.de/march-3',
  'Just Eat refund',
  'Well Pharmacy prescription',
  'Make a grocery list',
  'Phone the ER',
  'Tell her that I mean it',
  'iPhone repair',
  '牛乳を買う 🥛',
])('"%s" is all title', (title) => {
  expect(fieldsOf(title)).toEqual({ title });
});

test.each([
  ['ah call the bank', 'Call the bank'],
  ['Okay, so, um, I really need to call the bank.', 'Call the bank'],
  ['could you please remind me to, uh, call the bank, thanks', 'Call the bank'],
  ["don't let me forget to call the bank", 'Call the bank'],
  ['set a reminder for me to call the bank', 'Call the bank'],
  ['put call the bank on my to-do list', 'Call the bank'],
  ['call the vet I mean the bank', 'Call the bank'],
  ['wash the car no wait mow the lawn', 'Mow the lawn'],
  ['text Mum, no, not Mum, Dad', 'Text Dad'],
  ['buy apples, no wait, pears', 'Buy pears'],
  ['add oat milk no wait soy milk', 'Add soy milk'],
  ['just eat the leftovers', 'Eat the leftovers'],
  ['remind me when I get to work to print the form', 'Print the form when I get to work'],
  ['Add "Monday notes" to my list', 'Monday notes'],
])('"%s" is just "%s"', (text, title) => {
  expect(fieldsOf(text)).toEqual({ title });
});

test.each([
  ['dentist fri 3pm', { title: 'Dentist', date: '2027-01-08', time: '15:00' }],
  ['water plants every 3 days', { title: 'Water plants', date: '2027-01-06', repeat: { every: 'day', interval: 3 } }],
  ['the essay is due on Friday', { title: 'The essay', date: '2027-01-08' }],
  ['pay the plumber 1200 on monday', { title: 'Pay the plumber 1200', date: '2027-01-11' }],
  ['turn the heating on tomorrow', { title: 'Turn the heating on', date: '2027-01-07' }],
  ['book flights for March 3rd tomorrow', { title: 'Book flights for March 3rd', date: '2027-01-07' }],
  ['remind me on Friday to buy a card', { title: 'Buy a card', date: '2027-01-08', reminderMinutesBefore: 0 }],
  ['vote at 5pm and remind me half an hour before', { title: 'Vote', time: '17:00', reminderMinutesBefore: 30 }],
  ['remind me tonight to vote', { title: 'Vote', date: '2027-01-06', time: '19:00' }],
  ['move the follow-up to friday', { title: 'Move the follow-up', date: '2027-01-08' }],
  ['write the report, on my work list', { title: 'Write the report', list: 'Work' }],
  ['call Sam Monday or Tuesday', { title: 'Call Sam Monday or Tuesday', date: '2027-01-11' }],
  ['pay on the last working day of the month', { title: 'Pay', date: '2027-01-29' }],
  ['vote at 5pm with a 10 minute warning', { title: 'Vote', reminderMinutesBefore: 10 }],
  ['vote friday, remind me the day before', { title: 'Vote', reminderMinutesBefore: 1440 }],
  ['vote at 5pm remind me 5 minutes before no an hour before', { title: 'Vote', reminderMinutesBefore: 60 }],
])('the task "%s"', (text, fields) => {
  expect(fieldsOf(text)).toMatchObject(fields);
});

test.each([
  ["I've got a haircut on Friday at 2pm", { title: 'Haircut', date: '2027-01-08', time: '14:00', allDay: false }],
  ['put the school play on my calendar for March 3', { title: 'The school play', date: '2027-03-03', allDay: true }],
  ['yoga tomorrow at 6 for an hour', { title: 'Yoga', time: '18:00', endTime: '19:00' }],
  ['dinner on Saturday at 8', { title: 'Dinner', time: '20:00' }],
  ['Block party is Saturday, all day', { title: 'Block party', date: '2027-01-09', allDay: true }],
  ['Christmas lunch at 1', { title: 'Christmas lunch', date: '2027-12-25', time: '13:00' }],
])('the event "%s"', (text, fields) => {
  expect(buildEvent(...said(text)).fields).toMatchObject(fields);
});

test.each([
  ['on the first Monday of every month', '2027-02-01', 'month'],
  ['every first Monday', '2027-02-01', 'month'],
  ['on the last working day of each month', '2027-01-29', 'month'],
  ['on the 1st and 15th of every month', '2027-01-15', 'month'],
  ['every third Thursday', '2027-01-07', 'week'],
  ['twice a day', '2027-01-06', 'day'],
  ['every 8 hours', '2027-01-06', 'day'],
  ['three times a week', '2027-01-06', 'week'],
])('a task cannot hold "%s", so it keeps the words and is unsure', (words, date, every) => {
  expect(draftTask(`pay ${words}`, SPEAKER)).toMatchObject({
    fields: { title: `Pay ${words}`, date, repeat: { every } },
    unsure: ['repeat'],
  });
});

test.each(['until Friday', 'until March', 'for six weeks', 'for the next two weeks'])(
  '"%s" ends a repeat, and is not its first day',
  (words) => {
    expect(draftTask(`stretch every day ${words}`, SPEAKER)).toMatchObject({
      fields: { title: `Stretch ${words}`, date: '2027-01-06', repeat: { every: 'day' } },
      unsure: ['repeat'],
    });
  },
);

describe('a time in a named zone, said in New York', () => {
  const inNewYork = { ...SPEAKER, zone: 'America/New_York' };

  test.each([
    ['at 9am Pacific time', { date: '2027-01-06', time: '12:00' }],
    ['friday 14:00 UTC', { date: '2027-01-08', time: '09:00' }],
    ['on July 9 at 3pm BST', { date: '2027-07-09', time: '10:00' }],
    ['every Monday at 9am Tokyo time', { date: '2027-01-10', time: '19:00', repeat: { weekdays: [0] } }],
  ])('"%s" is put on the speaker’s clock, to be checked', (words, fields) => {
    expect(draftTask(`call ${words}`, inNewYork)).toMatchObject({
      fields: { title: 'Call', ...fields },
      unsure: ['time'],
    });
  });

  test('an event’s end moves with its start', () => {
    const { fields } = buildEvent(...said('workshop tomorrow 2 to 4pm London time', inNewYork));
    expect(fields).toEqual({ title: 'Workshop', date: '2027-01-07', allDay: false, time: '09:00', endTime: '11:00' });
  });

  test('the speaker’s own zone changes nothing', () => {
    expect(draftTask('call at 3pm EST', inNewYork)).toMatchObject({
      fields: { title: 'Call', time: '15:00' },
      unsure: undefined,
    });
  });

  test('with no zone to move it to, the words stay', () => {
    expect(draftTask('call at 3pm PST', SPEAKER)).toMatchObject({
      fields: { title: 'Call at 3pm PST' },
      unsure: ['time'],
    });
  });
});

test('an event names what it had to guess', () => {
  expect(buildEvent(...said('team photo'))).toMatchObject({ fields: { date: '2027-01-06' }, unsure: ['date'] });
  expect(buildEvent(...said('swim friday morning'))).toMatchObject({ fields: { time: '09:00' }, unsure: ['time'] });
});

test('a date alone is its own title', () => {
  expect(draftTask('Monday', SPEAKER)).toMatchObject({
    fields: { title: 'Monday', date: '2027-01-11' },
    unsure: ['title'],
  });
});

test('a pronoun alone is an unsure title', () => {
  expect(draftTask('put that on my work list', SPEAKER).unsure).toEqual(['title']);
});

test('the words behind a field keep their preposition, so that they can go back into the title', () => {
  expect(draftTask('delete mails up to January 30th', SPEAKER)).toMatchObject({
    fields: { title: 'Delete mails', date: '2027-01-30' },
    heard: { fields: { date: 'up to January 30th' } },
  });
});

test('a title that is too long is kept whole in the notes', () => {
  const text = `Sort ${'the old boxes '.repeat(30)}out`;
  const { title, notes } = fieldsOf(text);
  expect(title).toMatch(/^Sort the old boxes .{150,180}…$/);
  expect(notes).toBe(text);
});

test('skipped words count for nothing, so the items of a list share its name and date', () => {
  const [speech, range] = said('add rice and 2 limes to groceries for friday');
  const shared = { list: 'Groceries', date: '2027-01-08' };
  expect(buildTask(speech, range, [{ from: 2, to: 5 }]).fields).toEqual({ title: 'Rice', ...shared });
  expect(buildTask(speech, range, [{ from: 1, to: 3 }]).fields).toEqual({ title: '2 limes', ...shared });
  expect(cleanTitle(speech, { from: 3, to: 5 })).toBe('2 limes');
});

test('highlights give the offsets of all that was understood', () => {
  const text =
    '🙂 spent 12 on tea, meditated, and put rent on the work list every month at 9am, remind me a day before';
  expect(findHighlights(text, SPEAKER).map(({ kind, start, end }) => [kind, text.slice(start, end)])).toEqual([
    ['amount', '12'],
    ['habit', 'meditated'],
    ['list', 'on the work list'],
    ['repeat', 'every month'],
    ['when', 'at 9am'],
    ['reminder', 'remind me a day before'],
  ]);
});

test.each([
  "Ask Ben if he's free on Saturday",
  'Ask Sam whether Tuesday at 3 works',
  "Text Lisa that I'll be there at 7",
  'Pay the bill that was due yesterday',
])('the date in "%s" is not the task’s', (title) => {
  expect(fieldsOf(title)).toEqual({ title });
});

test.each([
  ['tomorrow ask Ben if he is free on Saturday', 'Ask Ben if he is free on Saturday', '2027-01-07'],
  ['return the books I borrowed by Friday', 'Return the books I borrowed', '2027-01-08'],
  ['email Bob that tomorrow', 'Email Bob that', '2027-01-07'],
  ['check whether it shipped or not tomorrow', 'Check whether it shipped or not', '2027-01-07'],
  ['tomorrow, January 7th, call the bank', 'Call the bank', '2027-01-07'],
  ['call Joe not tomorrow but Friday', 'Call Joe', '2027-01-08'],
  ['call Joe Friday instead of tomorrow', 'Call Joe', '2027-01-08'],
])('"%s" is sure of its day', (text, title, date) => {
  expect(draftTask(text, SPEAKER)).toMatchObject({ fields: { title, date }, unsure: undefined });
});

test.each([
  ['return the shirt I bought on Monday', 'Return the shirt I bought', '2027-01-11'],
  ['remind me to check if the shop is open tomorrow', 'Check if the shop is open', '2027-01-07'],
  ['dispute the charge on January 2nd', 'Dispute the charge', '2028-01-02'],
  ['book a hotel for March 3rd to 5th', 'Book a hotel for March 3rd to 5th', '2027-03-03'],
  ['call Joe tomorrow or Friday', 'Call Joe tomorrow or Friday', '2027-01-07'],
])('the day of "%s" is a guess', (text, title, date) => {
  expect(draftTask(text, SPEAKER)).toMatchObject({ fields: { title, date }, unsure: ['date'] });
});

test('a message ends with its sentence', () => {
  expect(findHighlights('Ask Ben if he came. Rent is due Friday', SPEAKER)).toMatchObject([{ kind: 'when' }]);
});

test('a time that is ruled out does not take its day with it', () => {
  expect(fieldsOf('call Joe at 3 not at 2 tomorrow').date).toBe('2027-01-07');
});

test.each([
  ['remind me later to call Jo', 'Call Jo later'],
  ['remind me in a bit to call Jo', 'Call Jo in a bit'],
  ['remind me an hour before the meeting to print the agenda', 'Print the agenda an hour before the meeting'],
  ['remind me 2 hours after lunch to take my pill', 'Take my pill 2 hours after lunch'],
])('"%s" names no time, and keeps its words', (text, title) => {
  expect(fieldsOf(text)).toEqual({ title });
});

test.each([
  ['call the restaurant tomorrow at 9', '09:00'],
  ['buy movie tickets tomorrow at 9', '09:00'],
  ['test the smoke alarm at 5', '17:00'],
  ['order dinner tomorrow at 7', '19:00'],
  ['go to bed at 11', '23:00'],
  ['get out of bed tomorrow at 7', '07:00'],
  ['interview Monday at 9, remind me the night before', '09:00'],
])('the bare hour of "%s" is %s', (text, time) => {
  expect(fieldsOf(text).time).toBe(time);
});

test.each([
  ['finish it by April. First buy shoes', '2027-04-30'],
  ['finish it by June. 3 people are waiting', '2027-06-30'],
  ['finish it by Apr. 3', '2027-04-03'],
])('only a short month’s dot is part of the date in "%s"', (text, date) => {
  expect(fieldsOf(text).date).toBe(date);
});

describe('a word that may only describe the next', () => {
  test.each(['Buy Sunday roast', 'Book Friday off'])('"%s" has no date', (title) => {
    expect(fieldsOf(title)).toEqual({ title });
  });

  test.each([
    ['iron Sunday shirts', 'date'],
    ['quarterly taxes are due Tuesday', 'repeat'],
  ])('in "%s", the %s is a guess', (text, field) => {
    expect(buildTask(...said(text)).unsure).toEqual([field]);
  });
});

test.each([
  ['the rent is, hang on, Thursday', 'The rent'],
  ["call the, what's it called, the garage tomorrow", 'Call the garage'],
  ['hang on to the receipt', 'Hang on to the receipt'],
  ['ehm let me not forget to ring Ada', 'Ring Ada'],
  ["ring Ada on Tuesday, don't let me forget", 'Ring Ada'],
  ['book the eye test on friday wait no do it today', 'Book the eye test'],
])('a hesitation or an aside leaves "%s" as "%s"', (text, title) => {
  expect(fieldsOf(text).title).toBe(title);
});

test.each([
  ['in groceries add lentils', 'Lentils', 'Groceries'],
  ['add Sunday roast to the grocery list', 'Sunday roast', 'Groceries'],
  ['oil the gate, that can go on the work list', 'Oil the gate', 'Work'],
  ["email the auditor, that one's for the work list", 'Email the auditor', 'Work'],
  ['add update the price list to my work list', 'Update the price list', 'Work'],
])('"%s" is "%s" on %s', (text, title, list) => {
  expect(fieldsOf(text)).toEqual({ title, list });
});
