import {weakMapMemoize} from '@reduxjs/toolkit';

import type {RecordKind} from '../../api/types';
import {
  getCourseInstitution,
  getRecordTitle,
  type Catalogue,
  type RecordByKind,
} from '../catalogue';

export interface SearchEntry<Item> {
  record: Item;
  /** Normalised words, each with a space on both sides. */
  title: string;
  /** The title followed by the record's other searchable words. */
  text: string;
}

export interface SearchIndex<Item> {
  entries: SearchEntry<Item>[];
  words: string[];
}

type KeywordGetters = {
  [Kind in RecordKind]: (record: RecordByKind[Kind], catalogue: Catalogue) => (string | null)[];
};

const KEYWORD_GETTERS: KeywordGetters = {
  career: career => [career.field],
  course: (course, catalogue) => {
    const {name, shortName, city, province} = getCourseInstitution(catalogue, course);
    return [course.field, name, shortName, city, province];
  },
  institution: ({shortName, type, city, province, country}) => [
    shortName,
    type,
    city,
    province,
    country,
  ],
  bursary: bursary => [bursary.funder, ...bursary.fields],
  resource: resource => [resource.summary],
};

/** Returns lower-case words without accents, separated by single spaces. */
export function normaliseText(text: string): string {
  return (
    text
      .normalize('NFD')
      .toLowerCase()
      // Dots and apostrophes join their neighbours, so "B.Com" reads as "bcom".
      .replace(/[\u0300-\u036f.'’]/g, '')
      .replace(/[^a-z0-9]+/g, ' ')
      .trim()
  );
}

function buildSearchIndex<Kind extends RecordKind>(
  catalogue: Catalogue,
  kind: Kind,
): SearchIndex<RecordByKind[Kind]> {
  // Thousands of courses share a few names and institutions, so each text is normalised once.
  const normalisedTexts = new Map<string, string>();
  function normaliseOnce(text: string): string {
    const normalisedText = normalisedTexts.get(text) ?? ` ${normaliseText(text)} `;
    normalisedTexts.set(text, normalisedText);
    return normalisedText;
  }

  const entries = Array.from(catalogue.recordsById[kind].values(), record => {
    const title = normaliseOnce(getRecordTitle(record));
    const keywords = KEYWORD_GETTERS[kind](record, catalogue).join(' ');
    return {record, title, text: title + normaliseOnce(keywords)};
  });
  const words = new Set([...normalisedTexts.values()].join('').split(' '));
  return {entries, words: [...words]};
}

/** Builds the index at its first use, and keeps it for as long as `catalogue` lives. */
export const getSearchIndex: typeof buildSearchIndex = weakMapMemoize(buildSearchIndex);
