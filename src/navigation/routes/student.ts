import { FamilyDetailScreen } from '../../screens/FamilyDetail';
import { PackageDetailScreen } from '../../screens/PackageDetail';
import { PackageTemplatesScreen } from '../../screens/PackageTemplates';
import { SellPackageScreen } from '../../screens/SellPackage';
import { StudentDetailScreen } from '../../screens/StudentDetail';
import { StudentEditorScreen } from '../../screens/StudentEditor';
import type { ScreenMap } from '../params';

export type StudentParamList = {
  StudentDetail: { studentId: string };
  StudentEditor: { studentId?: string };
  FamilyDetail: { familyId: string };
  PackageTemplates: undefined;
  PackageDetail: { packageId: string };
  SellPackage: { studentId?: string; templateId?: string };
};

export const STUDENT_SCREENS: ScreenMap<StudentParamList> = {
  StudentDetail: () => StudentDetailScreen,
  StudentEditor: () => StudentEditorScreen,
  FamilyDetail: () => FamilyDetailScreen,
  PackageTemplates: () => PackageTemplatesScreen,
  PackageDetail: () => PackageDetailScreen,
  SellPackage: () => SellPackageScreen,
};
