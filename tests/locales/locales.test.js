import { MAX_COUNTS } from '../../constants/limits.js';
import {
  APPEARANCES,
  GROUP_KINDS,
  LOCALES,
  MATCH_TYPES,
  ROTATION_MODES,
  SPORTS,
  TAG_COLORS,
} from '../../constants/options.js';
import * as transitions from '../../domain/transitions/index.js';
import { createTranslator } from '../../locales/createTranslator.js';
import en from '../../locales/en.js';
import zhHant from '../../locales/zh-Hant.js';
import { listSourceFiles } from '../support/app/sourceFiles.js';

const isPluralNode = (node) => Object.keys(node).every((key) => ['one', 'other'].includes(key));

/** Maps each dotted key to its string or its plural node. */
function flattenStrings(node, path = []) {
  if (typeof node === 'string' || isPluralNode(node)) {
    return { [path.join('.')]: node };
  }
  return Object.assign(
    {},
    ...Object.entries(node).map(([key, child]) => flattenStrings(child, [...path, key])),
  );
}

function listPlaceholders(text) {
  return [...new Set(text.match(/%\{\w+\}/g))].sort();
}

function mapLeaves(strings, mapLeaf) {
  return Object.fromEntries(Object.entries(strings).map(([key, leaf]) => [key, mapLeaf(leaf)]));
}

/** The first capture of each match of `pattern` in the source. */
function findInSource(pattern) {
  const matches = listSourceFiles().flatMap(({ text }) => [...text.matchAll(pattern)]);
  expect(matches).not.toHaveLength(0);
  return [...new Set(matches.map((match) => match[1]))];
}

const englishStrings = flattenStrings(en);
const chineseStrings = flattenStrings(zhHant);

const findMissingKeys = (keys) => keys.filter((key) => !(key in englishStrings));
const listPluralNodes = (strings) =>
  Object.values(strings).filter((leaf) => typeof leaf !== 'string');

describe('the two locales', () => {
  it('have the same keys', () => {
    expect(Object.keys(chineseStrings).sort()).toEqual(Object.keys(englishStrings).sort());
  });

  it('have the same placeholders', () => {
    const listLeafPlaceholders = (leaf) => listPlaceholders(leaf.other ?? leaf);

    expect(mapLeaves(chineseStrings, listLeafPlaceholders)).toEqual(
      mapLeaves(englishStrings, listLeafPlaceholders),
    );
  });
});

describe('plural nodes', () => {
  it('have only `other` in zh-Hant', () => {
    expect(
      listPluralNodes(chineseStrings).filter((node) => Object.keys(node).join() !== 'other'),
    ).toEqual([]);
  });

  it('have a `one` in en with the placeholders of `other`, count aside', () => {
    const listOtherPlaceholders = (text) => listPlaceholders(text.replace('%{count}', ''));
    const nodes = listPluralNodes(englishStrings);

    expect(nodes.map(({ one }) => listOtherPlaceholders(one))).toEqual(
      nodes.map(({ other }) => listOtherPlaceholders(other)),
    );
  });
});

describe('a string exists for', () => {
  it('every session transition', () => {
    expect(findMissingKeys(Object.keys(transitions).map((name) => `actions.${name}`))).toEqual([]);
  });

  it('every literal key in the source', () => {
    const namespaces = Object.keys(en).join('|');
    const keys = [
      ...findInSource(/\bt\(\s*'([^']+)'/g),
      // Keys in a conditional expression or a table are recognized by their namespace.
      ...findInSource(new RegExp(`'((?:${namespaces})(?:\\.[\\w-]+)+)'`, 'g')),
    ];

    expect(findMissingKeys(keys)).toEqual([]);
  });

  it('the prefix of every computed key in the source', () => {
    const keys = Object.keys(englishStrings);
    const prefixes = findInSource(/\bt\(\s*`([\w.]+)\$\{/g);

    expect(prefixes.filter((prefix) => !keys.some((key) => key.startsWith(prefix)))).toEqual([]);
  });

  it('every option and limit', () => {
    const keys = [
      ...SPORTS.map((sport) => `sports.${sport}`),
      ...MATCH_TYPES.map((type) => `matchTypes.${type}`),
      ...ROTATION_MODES.map((mode) => `rotationModes.${mode}.name`),
      ...GROUP_KINDS.map((kind) => `groups.${kind}`),
      ...TAG_COLORS.map((color) => `colors.${color}`),
      ...[...APPEARANCES, ...LOCALES].map((option) => `settings.options.${option}`),
      ...Object.keys(MAX_COUNTS).map((item) => `limits.${item}`),
    ];

    expect(findMissingKeys(keys)).toEqual([]);
  });
});

describe('createTranslator', () => {
  it('selects the plural form of the locale', () => {
    const formatCounts = (locale) =>
      [1, 2].map((count) => createTranslator(locale)('common.playerCount', { count }));

    expect(formatCounts('en')).toEqual(['1 player', '2 players']);
    expect(formatCounts('zh-Hant')).toEqual(['1 位球友', '2 位球友']);
  });

  it('leaves a name that looks like a placeholder as it was typed', () => {
    const text = createTranslator('en')('match.lineup', { teamA: '%{teamB}', teamB: '$&' });

    expect(text).toBe('%{teamB} vs $&');
  });
});
