import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useWorkflowContext } from '../hooks/useNotebook';
import { useRuntime } from '../hooks/useRuntime';
import { createReminderSync } from '../workflows/syncReminders';

/**
 * Reschedules reminders when `revision` changes (a write, midnight or the foreground) and when `context`
 * does (a restore or another language).
 */
export function ReminderSync(): ReactNode {
  const context = useWorkflowContext();
  const revision = useStore(useRuntime().notebookStore, (state) => state.revision);
  const [syncReminders] = useState(createReminderSync);

  useEffect(() => {
    // A later task, so that the screen is drawn first.
    const timeout = setTimeout(() => void syncReminders(context));
    return () => clearTimeout(timeout);
  }, [syncReminders, context, revision]);

  return null;
}
