import { type ReactNode, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Button, EmptySection, type IconName, RowGroup, Section, useField } from '../../../components/ui';
import { indexById } from '../../../core/collections';
import type { LineKind } from '../../../core/invoices';
import type { InvoiceInput } from '../../../db/invoices/invoiceForm';
import type { LineValues } from '../../../db/invoices/invoiceInput';
import type { InvoiceLine } from '../../../db/schema';
import { useDialogs } from '../../../hooks/useDialogs';
import { useLocalization } from '../../../hooks/useLocalization';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';

const ADDABLE_LINES = [
  { kind: 'package', icon: 'albums-outline' },
  { kind: 'prepaid_session', icon: 'book-outline' },
  { kind: 'custom', icon: 'pricetag-outline' },
] as const satisfies { kind: LineKind; icon: IconName }[];

export function LinesSection({
  control,
  savedLines,
}: {
  control: Control<InvoiceInput>;
  savedLines: InvoiceLine[];
}): ReactNode {
  const { t } = useLocalization();
  const { showActions } = useDialogs();
  const studentId = useWatch({ control, name: 'studentId' });
  const { value, setValue } = useField<LineValues[], InvoiceInput>({ control, name: 'lines' });
  /** A new line has the index after the last one. */
  const [editedLine, setEditedLine] = useState<{ index: number; kind: LineKind } | null>(null);
  const lines = value ?? [];
  const savedById = indexById(savedLines);

  function chooseLineKind(): void {
    showActions(
      t('invoices.editor.addLine'),
      ADDABLE_LINES.map(({ kind, icon }) => ({
        icon,
        label: t(`invoices.lineKinds.${kind}`),
        detail: t(`invoices.editor.lineHints.${kind}`),
        onPress: () => setEditedLine({ index: lines.length, kind }),
      })),
    );
  }

  function replaceLine(index: number, replacement: LineValues[]): void {
    setValue([...lines.slice(0, index), ...replacement, ...lines.slice(index + 1)]);
    setEditedLine(null);
  }

  return (
    <Section title={t('invoices.lines')}>
      {lines.length === 0 ? (
        <EmptySection icon="list-outline" hint={t('invoices.editor.noLines')} />
      ) : (
        <RowGroup>
          {lines.map((line, index) => (
            <LineRow
              key={index}
              line={line}
              serviceDate={savedById.get(line.id ?? '')?.serviceDate ?? null}
              onPress={() => setEditedLine({ index, kind: line.kind })}
            />
          ))}
        </RowGroup>
      )}
      <Button icon="add" label={t('invoices.editor.addLine')} onPress={chooseLineKind} />
      {editedLine && (
        <LineSheet
          line={lines[editedLine.index] ?? { kind: editedLine.kind }}
          studentId={studentId}
          onSubmit={(line) => replaceLine(editedLine.index, [line])}
          onRemove={editedLine.index < lines.length ? () => replaceLine(editedLine.index, []) : undefined}
          onClose={() => setEditedLine(null)}
        />
      )}
    </Section>
  );
}
