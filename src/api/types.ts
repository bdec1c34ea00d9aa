// Short names for the types that are generated from the server's OpenAPI document.
import type {components} from './schema';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type ApplicationKind = Schemas['ApplicationKind'];
export type ApplicationStatus = Schemas['ApplicationStatus'];
export type Attachment = Schemas['Attachment'];
export type Bursary = Schemas['Bursary'];
export type Career = Schemas['Career'];
export type CatalogueResponse = Schemas['CatalogueResponse'];
export type ChecklistItem = Schemas['ChecklistItem'];
export type Course = Schemas['Course'];
export type CourseCondition = Schemas['CourseCondition'];
export type Demand = Schemas['Demand'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type Institution = Schemas['Institution'];
export type InstitutionType = Schemas['InstitutionType'];
export type InterestCode = Schemas['InterestCode'];
export type Language = Schemas['Language'];
export type Province = Schemas['Province'];
export type QualificationType = Schemas['QualificationType'];
export type RecordKind = Schemas['RecordKind'];
export type Resource = Schemas['Resource'];
export type ResourceTopic = Schemas['ResourceTopic'];
export type RetiredRecord = Schemas['RetiredRecord'];
export type Role = Schemas['Role'];
export type SavedItemKind = Schemas['SavedItemKind'];
export type ScoringMethod = Schemas['ScoringMethod'];
export type StudyField = Schemas['StudyField'];
export type StudyLevel = Schemas['StudyLevel'];
export type SubjectCode = Schemas['SubjectCode'];
export type SubjectGroup = Schemas['SubjectGroup'];
export type SubjectOption = Schemas['SubjectOption'];

export type SyncChange = Schemas['SyncResponse']['changes'][number];
export type RowKind = SyncChange['kind'];
type RowDataByKind = {[Change in SyncChange as Change['kind']]: NonNullable<Change['data']>};
export type RowData<Kind extends RowKind> = RowDataByKind[Kind];
/** A row of the user's own data, as the phone stores it. */
export type Row<Kind extends RowKind> = RowData<Kind> & Pick<SyncChange, 'id' | 'updatedAt'>;

export type Application = Row<'application'>;
export type ApsResult = Row<'apsResult'>;
export type AssessmentRun = Row<'assessmentRun'>;
export type Profile = Row<'profile'>;
export type Reflection = Row<'reflection'>;
export type SavedItem = Row<'savedItem'>;
