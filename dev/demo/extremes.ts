import { CLASS_COLORS } from '../../src/constants/theme';
import { addDays, getWeekday } from '../../src/core/dates';
import { fromUnits } from '../../src/core/money';
import { saveClass } from '../../src/db/classes/saveClass';
import { type DatabaseContext, getToday } from '../../src/db/context';
import { linkSiblings } from '../../src/db/families/linkSiblings';
import { issueInvoice } from '../../src/db/invoices/issueInvoice';
import { savePackageTemplate } from '../../src/db/packages/packageTemplates';
import { sellPackage } from '../../src/db/packages/sellPackage';
import { savePayment } from '../../src/db/payments/savePayment';
import { createProfile } from '../../src/db/profile/profile';
import { saveStudent } from '../../src/db/students/saveStudent';
import { withDate } from './context';

const OVERDUE_SALE_AGE_DAYS = 20;

/** A business in dong whose names and amounts are as long as a layout must hold. */
export function seedExtremes(context: DatabaseContext): void {
  const today = getToday(context);
  createProfile(context, { businessName: 'Trung tâm Ngoại ngữ và Luyện thi Ánh Dương', currency: 'VND' });
  const guardianName = 'Công Tằng Tôn Nữ Hoàng Diệu Phương';
  const debtorId = saveStudent(context, { name: 'Nguyễn Hoàng Phương Thảo Nguyên Anh', guardianName });
  const siblingId = saveStudent(context, { name: 'Maximilian Wolfeschlegelsteinhausen', guardianName });
  linkSiblings(context, [debtorId, siblingId]);
  saveClass(context, {
    name: 'Luyện thi IELTS cấp tốc mục tiêu 7.5 buổi tối',
    location: 'Phòng 502, 128 Nguyễn Thị Minh Khai, Quận 3',
    color: CLASS_COLORS[0].light,
    weekdays: [getWeekday(today)],
    startDate: today,
    startTime: '17:00',
    durationMinutes: 120,
    pricePerSession: fromUnits(1_250_000),
    studentIds: [debtorId, siblingId],
  });

  const terms = { sessionCount: 120, price: fromUnits(125_000_000) };
  const templateId = savePackageTemplate(context, {
    name: 'Gói luyện thi trọn khóa có cam kết đầu ra',
    ...terms,
  });
  const pastContext = withDate(context, addDays(today, -OVERDUE_SALE_AGE_DAYS));
  const invoiceId = sellPackage(pastContext, { studentId: debtorId, templateId, ...terms });
  issueInvoice(pastContext, invoiceId);
  savePayment(context, {
    studentId: debtorId,
    invoiceId,
    amount: fromUnits(12_500_000),
    date: today,
    method: 'transfer',
  });
  sellPackage(context, { studentId: siblingId, templateId, ...terms });
}
