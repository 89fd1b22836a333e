/** Ids of the demo's main records. */
export interface DemoRecords {
  teacherIds: Record<'marta' | 'daniel', string>;
  studentIds: Record<'lucia' | 'pablo' | 'minh' | 'haruto' | 'jiwoo' | 'sofia' | 'oliver' | 'emma', string>;
  classIds: Record<'maths' | 'english' | 'physics' | 'piano' | 'chemistry', string>;
  templateIds: Record<'tenSessions' | 'fiveSessions', string>;
}
