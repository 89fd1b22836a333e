import type { ReactNode } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';

import type { DatabaseContext } from '../db/context';
import { listClassOptions, listStudentOptions, listTeacherOptions, type RecordOption } from '../db/options';
import { saveStudent } from '../db/students/saveStudent';
import { saveTeacher } from '../db/teachers/saveTeacher';
import { useCommand } from '../hooks/useCommand';
import { useLocalization } from '../hooks/useLocalization';
import { useQuery } from '../hooks/useQuery';
import { Avatar, ErrorBanner, SelectField, type SelectFieldProps } from './ui';

type RecordFieldProps<Values extends FieldValues> = Omit<SelectFieldProps<Values>, 'options' | 'onCreate'>;

interface RecordSource {
  listOptions: (context: DatabaseContext) => RecordOption[];
  /** Set for people, who can be created from a name alone. */
  savePerson?: (context: DatabaseContext, input: { name: string }) => string;
}

function RecordField<Values extends FieldValues>({
  listOptions,
  savePerson,
  ...props
}: RecordFieldProps<Values> & RecordSource): ReactNode {
  const { formatter } = useLocalization();
  const runCommand = useCommand();
  const query = useQuery(listOptions);
  const selectedIds = [useWatch({ control: props.control, name: props.name }) as unknown].flat();
  if (query.status === 'error') return <ErrorBanner query={query} />;

  const records = query.data.filter(({ id, isArchived }) => !isArchived || selectedIds.includes(id));
  const options = formatter
    .sortByName(records, ({ name }) => name)
    .map(({ id, name, detail }) => ({
      value: id,
      label: name,
      detail,
      leading: savePerson && <Avatar name={name} />,
    }));
  return (
    <SelectField
      {...props}
      options={options}
      onCreate={
        savePerson &&
        ((name, select) => void runCommand((context) => savePerson(context, { name }), { onSuccess: select }))
      }
    />
  );
}

export function StudentField<Values extends FieldValues>(props: RecordFieldProps<Values>): ReactNode {
  return <RecordField {...props} listOptions={listStudentOptions} savePerson={saveStudent} />;
}

export function TeacherField<Values extends FieldValues>(props: RecordFieldProps<Values>): ReactNode {
  return <RecordField {...props} listOptions={listTeacherOptions} savePerson={saveTeacher} />;
}

export function ClassField<Values extends FieldValues>(props: RecordFieldProps<Values>): ReactNode {
  return <RecordField {...props} listOptions={listClassOptions} />;
}
