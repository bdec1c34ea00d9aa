// Field values as the change log and the import preview show them.
import type {TFunction} from 'i18next';

import type {FieldValue} from '../../../api/editor';
import type {SubjectGroup, SubjectOption} from '../../../api/types';
import {
  formatDate,
  formatFileSize,
  formatList,
  formatRand,
  joinDetails,
} from '../../../i18n/format';
import {splitLines} from './formValues';
import {listInterestOptions} from './options';
import type {FieldDefinition} from './types';

/** "Level 5" or "65%" */
export function formatSubjectMinimum({minLevel, minPercent}: SubjectOption, t: TFunction): string {
  return typeof minPercent === 'number'
    ? `${minPercent}%`
    : t('editor.subjects.levelValue', {level: minLevel});
}

function formatSubjectOptions({anyOf}: SubjectGroup, t: TFunction): string {
  const options = anyOf.map(
    option => `${t(`subjects.${option.subjectCode}`)} (${formatSubjectMinimum(option, t)})`,
  );
  return formatList(options, 'or', t);
}

/** Returns no line for an unset value, and ids for a reference. An attachment has no `field`. */
export function formatValueLines(
  field: FieldDefinition | undefined,
  value: FieldValue,
  t: TFunction,
): string[] {
  if (value === null) {
    return [];
  }
  if (typeof value === 'object' && 'fileName' in value) {
    return [joinDetails(value.fileName, formatFileSize(value.sizeBytes))];
  }
  const items = [value].flat();
  switch (field?.type) {
    case 'boolean':
      return [t(value ? 'editor.yes' : 'editor.no')];
    case 'date':
      return [formatDate(String(value), t)];
    case 'rand':
      return [formatRand(Number(value))];
    case 'select':
    case 'multiSelect': {
      const options = field.listOptions?.(t);
      const labels = items.map(item => options?.find(option => option.value === item)?.label);
      return splitLines(labels.join(', '));
    }
    case 'subjectGroups':
      return (value as SubjectGroup[]).map(group => formatSubjectOptions(group, t));
    case 'interestRatings':
      return listInterestOptions(t).map(({label}, index) => `${label}: ${items[index]}`);
    default:
      return splitLines(items.join('\n'));
  }
}

interface LineDiff {
  oldLines: string[];
  newLines: string[];
  /** Whether lines that both values share were left out. */
  isPartial: boolean;
}

/** Leaves out shared lines, so that one changed line of a long guide is easy to find. */
export function diffLines(oldLines: string[], newLines: string[]): LineDiff {
  const removedLines = oldLines.filter(line => !newLines.includes(line));
  const addedLines = newLines.filter(line => !oldLines.includes(line));
  const isReordered = removedLines.length === 0 && addedLines.length === 0;
  return isReordered || removedLines.length === oldLines.length
    ? {oldLines, newLines, isPartial: false}
    : {oldLines: removedLines, newLines: addedLines, isPartial: true};
}
