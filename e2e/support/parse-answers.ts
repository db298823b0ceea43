export const TODAY = '2027-01-06';

export const parsed = (type, fields, rest = {}) => ({ type, fields, confidence: 0.9, ...rest });

/** Answers `/parse` in the backend's place, for cards that must not depend on what the model makes of a sentence. */
export const answerParse = (page, json, status = 200) =>
  page.route('**/parse', (route) => route.fulfill({ status, json }));

export const itemCard = (page, type) => page.getByRole('group', { name: `${type} item`, exact: true });
