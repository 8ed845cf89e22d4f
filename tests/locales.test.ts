import { en } from '@/i18n/locales/en';
import { id } from '@/i18n/locales/id';

function listTexts(node, keyPath = '') {
  if (typeof node === 'string') return [[keyPath, node]];
  return Object.entries(node).flatMap(([key, child]) => listTexts(child, `${keyPath}.${key}`));
}

function mapPlaceholders(texts) {
  return Object.fromEntries(texts.map(([key, text]) => [key, new Set(text.match(/\{\{.+?\}\}/g))]));
}

// Indonesian has no singular form.
const englishTexts = listTexts(en).filter(([key]) => !key.endsWith('_one'));

it('has every English key in Indonesian, with the same placeholders', () => {
  expect(mapPlaceholders(listTexts(id))).toEqual(mapPlaceholders(englishTexts));
});
