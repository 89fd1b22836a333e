import type { LessonSummary } from '../core/lessonSummary';
import { redactNames } from '../core/redaction/redactNames';
import type { Localization } from '../i18n';
import { formatSessionName, formatTimeRange, joinDetails } from '../i18n/phrases';
import { type LabelledValue, renderTextSection } from './blocks';
import { html } from './html';
import { type Branding, renderDocument } from './layout';
import { formatField, joinParagraphs } from './plainText';

interface SummaryContent {
  name: string;
  schedule: string;
  /** The student's mark and sessions left. Empty in the version for the whole class. */
  facts: LabelledValue[];
  /** Topic, note and homework, without the empty ones. */
  sections: LabelledValue[];
}

function listStudentFacts({ t, formatter }: Localization, { student }: LessonSummary): LabelledValue[] {
  if (student === null) return [];
  const { mark, remainingSessionCount } = student;
  return [
    mark !== null && { label: t('sessions.attendance'), value: t(`sessions.summary.marks.${mark}`) },
    remainingSessionCount !== null && {
      label: t('sessions.summary.sessionsLeft'),
      value: t('sessions.summary.remainingCount', { total: formatter.formatNumber(remainingSessionCount) }),
    },
  ].filter((fact) => fact !== false);
}

function buildSummaryContent(localization: Localization, summary: LessonSummary): SummaryContent {
  const { t, formatter } = localization;
  const { student, classId, name, isMakeup } = summary;
  // The lesson's text is written once for everyone, so it can mention other families' children.
  const redactClassmates = (text: string): string =>
    student === null
      ? text
      : redactNames(text, {
          hiddenNames: student.classmateNames,
          keptName: student.name,
          placeholder: t('sessions.summary.classmate'),
        });
  return {
    name: formatSessionName(localization, {
      name: classId === null ? redactClassmates(name) : name,
      isMakeup,
    }),
    schedule: joinDetails(
      formatter.formatDate(summary.startsAt, 'full'),
      formatTimeRange(localization, summary),
    ),
    facts: listStudentFacts(localization, summary),
    sections: (['topic', 'note', 'homework'] as const)
      .filter((field) => summary[field] !== '')
      .map((field) => ({ label: t(`sessions.${field}`), value: redactClassmates(summary[field]) })),
  };
}

export function formatSummaryText(
  localization: Localization,
  summary: LessonSummary,
  senderName: string,
): string {
  const { t } = localization;
  const { name, schedule, facts, sections } = buildSummaryContent(localization, summary);
  const formatLine = (field: LabelledValue): string => formatField(localization, field);
  return joinParagraphs(
    [joinDetails(t('sessions.summary.title'), name), schedule],
    [summary.student !== null && summary.student.name, ...facts.map(formatLine)],
    sections.map(formatLine),
    [senderName],
  );
}

export function renderSummaryDocument(
  localization: Localization,
  summary: LessonSummary,
  branding: Branding,
): string {
  const { t } = localization;
  const { name, schedule, facts, sections } = buildSummaryContent(localization, summary);
  return renderDocument(localization, branding, {
    title: t('sessions.summary.title'),
    addressee:
      summary.student === null
        ? { label: t('common.fields.class'), name, detail: schedule }
        : { label: t('common.fields.student'), name: summary.student.name, detail: `${name}\n${schedule}` },
    facts,
    body:
      sections.length > 0 &&
      html`<div class="card">${sections.map(({ label, value }) => renderTextSection(label, value))}</div>`,
  });
}
