import type {Resource, Role} from '../api/types';
import {filterGuides, sortGuidesByAudience} from './catalogueFilters';

// Below the usual adult rate, since many users read English as an additional language.
const WORDS_PER_MINUTE = 160;
const RELATED_GUIDE_COUNT = 3;

export function estimateReadingMinutes(html: string): number {
  const words = html
    .replace(/<[^>]*>/g, ' ')
    .trim()
    .split(/\s+/);
  return Math.ceil(words.length / WORDS_PER_MINUTE);
}

/** Returns other guides on the topic of `guide`, those written for `role` first. */
export function selectRelatedGuides(guides: Resource[], guide: Resource, role: Role): Resource[] {
  const otherGuides = filterGuides(guides, guide.topic).filter(({id}) => id !== guide.id);
  return sortGuidesByAudience(otherGuides, role).slice(0, RELATED_GUIDE_COUNT);
}
