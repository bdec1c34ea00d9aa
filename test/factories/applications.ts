// Valid tracker rows. Store one with `actions: [saveApplication(buildApplication())]`.
import {randomUUID} from 'node:crypto';

import type {Application, ChecklistItem} from '../../src/api/types';

export function buildChecklistItem(overrides: Partial<ChecklistItem> = {}): ChecklistItem {
  return {id: randomUUID(), text: 'Certify ID copy', done: false, dueOn: null, ...overrides};
}

export function buildApplication(overrides: Partial<Application> = {}): Application {
  return {
    id: randomUUID(),
    updatedAt: '2027-01-05T10:00:00.000Z',
    kind: 'other',
    refId: null,
    title: 'Residence application',
    deadline: '2027-09-30',
    isDeadlineExpected: false,
    catalogueClosesOn: null,
    status: 'planned',
    checklist: [],
    remind7d: true,
    remind1d: true,
    notes: '',
    ...overrides,
  };
}
