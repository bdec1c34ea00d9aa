import type {Page} from '@playwright/test';

import type {Application, CatalogueResponse, ChecklistItem} from '../../src/api/types';
import {indexCatalogue} from '../../src/domain/catalogue';
import {findTrackedRecord} from '../../src/domain/trackedRecords';
import {buildApplication, buildChecklistItem} from '../../test/factories/applications';

const UNLISTED_ID = '00000000-0000-4000-8000-000000000099';

function buildChecklist(doneCount: number, testDate: string | null = null): ChecklistItem[] {
  return [
    {text: 'Get a certified copy of your ID'},
    {text: 'Get your latest school results'},
    {text: 'Fill in the application form'},
    {text: 'Pay the R300 application fee'},
    {text: 'Write the NBT', dueOn: testDate},
  ].map((item, index) => buildChecklistItem({...item, done: index < doneCount}));
}

/** Returns applications in every status and state, linked to the server's catalogue. */
export async function buildTypicalApplications(page: Page): Promise<Application[]> {
  const response: CatalogueResponse = await (await page.request.get('/api/catalogue')).json();
  const catalogue = indexCatalogue(response);

  function linkCourse(shortName: string): Partial<Application> {
    const institution = response.institutions.find(record => record.shortName === shortName)!;
    const course = response.courses.find(
      record => record.institutionId === institution.id && record.qualType === 'degree',
    )!;
    const target = {kind: 'course', refId: course.id} as const;
    return {...target, catalogueClosesOn: findTrackedRecord(catalogue, target)!.window.closesOn};
  }

  const bursary = response.bursaries.find(({closesOn}) => closesOn && closesOn > '2027-01-20')!;
  const overrides: Partial<Application>[] = [
    {
      kind: 'bursary',
      refId: bursary.id,
      title: bursary.title,
      deadline: '2027-04-16',
      catalogueClosesOn: '2027-04-16',
      checklist: buildChecklist(0),
    },
    {
      ...linkCourse('UP'),
      title: 'BSc Computer Science',
      deadline: '2027-01-14',
      status: 'inProgress',
      checklist: buildChecklist(3, '2027-01-23'),
      notes: 'Reference 27014562. Ask about residence when the offer arrives.',
    },
    {
      ...linkCourse('TUT'),
      title: 'Diploma in IT',
      deadline: '2027-09-30',
      isDeadlineExpected: true,
      status: 'inProgress',
      checklist: buildChecklist(1),
    },
    {
      ...linkCourse('UJ'),
      title: 'BCom Information Systems',
      deadline: '2027-01-05',
      status: 'submitted',
      checklist: buildChecklist(5),
    },
    {title: 'Residence application', deadline: '2026-11-30', status: 'accepted'},
    {title: 'Holiday work programme', deadline: '2026-10-31', status: 'rejected'},
    {
      kind: 'course',
      refId: UNLISTED_ID,
      title: 'Bachelor of Engineering Technology in Electrical Engineering (extended programme)',
      status: 'withdrawn',
    },
  ];
  return overrides.map(buildApplication);
}
