import type { DatabaseContext } from '../context';
import { listClassOptions, type RecordOption } from '../options';
import { listPackageTemplates, type PackageTemplate } from './packageTemplates';

interface TemplateList {
  templates: PackageTemplate[];
  /** Every class, for the names of each template's `classIds`. */
  classes: RecordOption[];
}

export function getTemplateList(context: DatabaseContext): TemplateList {
  return { templates: listPackageTemplates(context), classes: listClassOptions(context) };
}
