import type { ReactNode } from 'react';

import type { DatabaseContext } from '../db/context';
import { createSibling, linkSiblings } from '../db/families/linkSiblings';
import { listSiblingOptions } from '../db/families/listSiblingOptions';
import { useCommand } from '../hooks/useCommand';
import { useLocalization } from '../hooks/useLocalization';
import { useQuery } from '../hooks/useQuery';
import { useToast } from '../hooks/useToast';
import { Avatar, ErrorBanner, OptionSheet, Sheet } from './ui';

/** Picks or creates a sibling of `studentId`. */
export function SiblingSheet({ studentId, onClose }: { studentId: string; onClose: () => void }): ReactNode {
  const { t, formatter } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  const query = useQuery(listSiblingOptions, studentId);
  if (query.status === 'error') {
    return (
      <Sheet title={t('families.link')} onClose={onClose}>
        <ErrorBanner query={query} />
      </Sheet>
    );
  }

  function runLinkCommand(command: (context: DatabaseContext) => unknown): void {
    void runCommand(command, {
      onSuccess() {
        onClose();
        showToast({ message: t('families.linked') });
      },
    });
  }

  const options = formatter
    .sortByName(query.data, ({ name }) => name)
    .map(({ id, name, detail }) => ({ value: id, label: name, detail, leading: <Avatar name={name} /> }));
  return (
    <OptionSheet
      title={t('families.link')}
      options={options}
      selectedValues={[]}
      onSelect={(siblingId) => runLinkCommand((context) => linkSiblings(context, [studentId, siblingId]))}
      onCreate={(name) => runLinkCommand((context) => createSibling(context, studentId, name))}
      onClose={onClose}
    />
  );
}
