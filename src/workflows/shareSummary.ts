import { getDatePart } from '../core/dates';
import type { LessonSummary } from '../core/lessonSummary';
import { getProfile } from '../db/profile/profile';
import { getSenderName } from '../documents/layout';
import { formatSummaryText, renderSummaryDocument } from '../documents/summary';
import type { WorkflowContext } from './context';
import { loadBranding, sharePdf, shareText } from './documents';

export function shareSummaryText(context: WorkflowContext, summary: LessonSummary): Promise<void> {
  return shareText(context, formatSummaryText(context, summary, getSenderName(getProfile(context))));
}

export async function shareSummaryPdf(context: WorkflowContext, summary: LessonSummary): Promise<void> {
  const html = renderSummaryDocument(context, summary, await loadBranding(context));
  const fileStem = [
    context.t('sessions.summary.title'),
    summary.student?.name ?? summary.name,
    getDatePart(summary.startsAt),
  ].join(' ');
  await sharePdf(context, { fileStem, html });
}
