import type { Mark } from './attendance';
import type { LocalDateTime } from './dates';

export interface SummaryStudent {
  name: string;
  mark: Mark | null;
  /** Null if no package concerns this lesson. */
  remainingSessionCount: number | null;
  /** The names that the summary must not contain. */
  classmateNames: string[];
}

export interface LessonSummary {
  classId: string | null;
  name: string;
  isMakeup: boolean;
  startsAt: LocalDateTime;
  durationMinutes: number;
  topic: string;
  note: string;
  homework: string;
  /** Null in the version for the whole class. */
  student: SummaryStudent | null;
}
