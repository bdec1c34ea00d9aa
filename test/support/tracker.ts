import type {Application} from '../../src/api/types';
import {loadUserData} from '../../src/services/storage/userDataStorage';
import {saveApplication} from '../../src/store/applications';
import {buildApplication} from '../factories/applications';
import {renderApp, type RenderOptions, type TestContext} from './renderApp';
import {openTab} from './userActions';

export async function renderTracker(rows: Partial<Application>[], options: RenderOptions = {}) {
  const context = await renderApp({
    ...options,
    actions: rows.map(buildApplication).map(saveApplication),
  });
  await openTab('Tracker');
  return context;
}

export async function loadStoredApplications({services}: TestContext) {
  const {applications} = await loadUserData(services.userStorage);
  return Object.values(applications?.rowsById ?? {});
}
