import type {Course} from '../../src/api/types';
import {buildCourse} from '../factories/catalogue';
import {renderApp, type RenderOptions} from './renderApp';
import {openTab, pressButton} from './userActions';

export async function renderExplore(options: RenderOptions = {}) {
  const context = await renderApp(options);
  await openTab('Explore');
  return context;
}

/** Opens the only course of the catalogue, "Bachelor of Science". */
export async function renderCourseDetail(course: Partial<Course>, options: RenderOptions = {}) {
  const context = await renderExplore({
    ...options,
    catalogue: {...options.catalogue, courses: [buildCourse(course)]},
  });
  await pressButton('Bachelor of Science');
  return context;
}
