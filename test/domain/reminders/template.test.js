import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { countSmsSegments } from '../../../functions/domain/reminders/smsText.js';
import {
  findUnknownPlaceholder,
  insertPlaceholder,
  renderTemplate,
} from '../../../functions/domain/reminders/template.js';

const VALUES = { name: 'Ana', plan: 'Monthly', endDate: '31 March 2027' };

test('a placeholder is recognized as people type it', () => {
  assert.equal(renderTemplate('{Name} {{plan}} { end date }', VALUES), 'Ana Monthly 31 March 2027');
});

test('a name that holds a placeholder or markup stays as typed', () => {
  assert.equal(renderTemplate('Hi {name}', { ...VALUES, name: '{plan} <b>Al</b>' }), 'Hi {plan} <b>Al</b>');
});

test('any values are inserted unchanged', () => {
  const property = fc.property(fc.string(), fc.string(), (name, plan) => {
    assert.equal(renderTemplate('{name}|{plan}', { name, plan }), `${name}|${plan}`);
  });
  fc.assert(property, { seed: 1 });
});

for (const [template, expected] of [
  ['Hi {name}, {plan} ends {endDate}', null],
  ['Hi {firstName}', '{firstName}'],
  ['Hi {name and welcome', '{name'],
  ['Hi name} and welcome', 'name}'],
  ['{constructor}', '{constructor}'],
]) {
  test(`the unknown placeholder of "${template}" is ${expected}`, () => {
    assert.equal(findUnknownPlaceholder(template), expected);
  });
}

test('a placeholder replaces the selection', () => {
  assert.deepEqual(insertPlaceholder('Hi you!', 'name', { start: 3, end: 6 }), {
    template: 'Hi {name}!',
    cursorIndex: 9,
  });
});

test('a placeholder is separated from the word before it', () => {
  assert.equal(insertPlaceholder('Hi', 'name', { start: 2, end: 2 }).template, 'Hi {name}');
});

for (const [title, text, expected] of [
  ['160 GSM characters', 'é'.repeat(160), 1],
  ['161 GSM characters', 'a'.repeat(161), 2],
  ['307 GSM characters', 'a'.repeat(307), 3],
  ['81 extension characters', '€'.repeat(81), 2],
  ['an extension character on a segment boundary', `${'a'.repeat(152)}€${'a'.repeat(152)}`, 3],
  ['70 Arabic letters', 'م'.repeat(70), 1],
  ['69 letters and an emoji', `${'a'.repeat(69)}💪`, 2],
]) {
  test(`an SMS with ${title} has segmentCount=${expected}`, () => {
    assert.equal(countSmsSegments(text).segmentCount, expected);
  });
}
