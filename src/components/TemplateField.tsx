import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { requireRecord } from '../core/errors';
import { listPackageTemplates, type PackageTemplate } from '../db/packages/packageTemplates';
import { useLocalization } from '../hooks/useLocalization';
import { useNotebook } from '../hooks/useNotebook';
import { useQuery } from '../hooks/useQuery';
import { formatTemplateTerms } from '../i18n/packagePhrases';
import { TemplateSheet } from './TemplateSheet';
import { Button, ErrorBanner, FieldFrame, type FieldProps, SelectField, Stack, useField } from './ui';

interface TemplateFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Runs after the user picks or creates a template, to fill in dependent fields. */
  onSelect?: (template: PackageTemplate) => void;
}

/** Its value is the id of a package template. */
export function TemplateField<Values extends FieldValues>({
  onSelect,
  ...props
}: TemplateFieldProps<Values>): ReactNode {
  const localization = useLocalization();
  const { context } = useNotebook();
  const { error, setValue } = useField<string, Values>(props);
  const [isCreating, setIsCreating] = useState(false);
  const query = useQuery(listPackageTemplates);
  if (query.status === 'error') return <ErrorBanner query={query} />;

  function reportSelection(templates: PackageTemplate[], templateId: string): void {
    onSelect?.(requireRecord(templates.find(({ id }) => id === templateId)));
  }

  function handleCreated(templateId: string): void {
    setIsCreating(false);
    setValue(templateId);
    // `query` reloads only after this callback, so it lacks the new template.
    reportSelection(listPackageTemplates(context), templateId);
  }

  const options = query.data.map((template) => ({
    value: template.id,
    label: template.name,
    detail: formatTemplateTerms(localization, template),
  }));
  const addAction = { label: localization.t('packages.templates.add'), onPress: () => setIsCreating(true) };
  return (
    <Stack gap="none">
      {options.length === 0 ? (
        <FieldFrame label={props.label} error={error}>
          <Button icon="add" {...addAction} />
        </FieldFrame>
      ) : (
        <>
          <SelectField {...props} options={options} onSelect={(id) => reportSelection(query.data, id)} />
          <Stack align="flex-start">
            <Button variant="text" icon="add" {...addAction} />
          </Stack>
        </>
      )}
      {isCreating && (
        <TemplateSheet template={null} onSaved={handleCreated} onClose={() => setIsCreating(false)} />
      )}
    </Stack>
  );
}
