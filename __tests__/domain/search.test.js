import {nameKey, searcherOf} from '../../src/domain/search';

const finds = (query, name) =>
  searcherOf([{name}], nameKey)(query).length === 1;

test.each([
  ['creme', 'Crème fraîche'],
  ['Crème fraîche', 'creme fraiche'],
  ['riv', 'RIVERA'],
  ['all purpose', 'All-purpose flour'],
  ['all-', 'All-purpose flour'],
  ['strasse', 'Straße'],
  ['soren', 'Søren'],
  ['lukasz', 'Łukasz'],
  ['gudrun', 'Guðrún'],
  ['isik', 'IŞIK'],
  ['istanbul', 'İstanbul'],
  ['nguyen', 'Nguyễn'],
  ['ΝΙΚΟΣ', 'Νίκος'],
  ['محمد', 'مُحَمَّد'],
  ['احمد', 'أحمد'],
  ["o'brien", 'O’Brien'],
  ['"mia"', 'For “Mia”'],
  [' red  velvet ', 'Red velvet'],
])('"%s" finds "%s"', (query, name) => {
  expect(finds(query, name)).toBe(true);
});

test.each([
  ['cream', 'Crème fraîche'],
  ['.*', 'Rivera'],
])('"%s" does not find "%s"', (query, name) => {
  expect(finds(query, name)).toBe(false);
});
