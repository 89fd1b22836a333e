import type { Translation } from '../../translation';
import type * as en from '../en/csvExports';

export const csvExports: Translation<typeof en.csvExports> = {
  title: 'Exportar a hoja de cálculo',
  intro: 'Archivos CSV para tu gestoría. Se abren en Excel, Numbers y Hojas de cálculo de Google.',
  period: 'Periodo',
  periodSection: 'En este periodo',
  listSection: 'Lista completa',
  rowCount_one: '{{number}} fila',
  rowCount_other: '{{number}} filas',
  noRows: 'Nada que exportar',
  kinds: {
    payments: 'Cobros',
    invoices: 'Notas de cobro',
    expenses: 'Gastos',
    attendance: 'Asistencia',
    students: 'Lista de alumnos',
  },
  headers: {
    date: 'Fecha',
    time: 'Hora',
    student: 'Alumno',
    type: 'Tipo',
    method: 'Forma de pago',
    invoiceNumber: 'Nota de cobro',
    amount: 'Importe',
    currency: 'Moneda',
    issueDate: 'Fecha de emisión',
    dueDate: 'Vencimiento',
    discount: 'Descuento',
    total: 'Total',
    paid: 'Pagado',
    outstanding: 'Pendiente',
    category: 'Categoría',
    class: 'Grupo',
    teacher: 'Profesor',
    minutes: 'Minutos',
    mark: 'Asistencia',
    name: 'Nombre',
    guardian: 'Padre, madre o tutor',
    phone: 'Teléfono',
    email: 'Correo',
    notes: 'Notas',
    status: 'Estado',
    familyNumber: 'Número de familia',
    family: 'Familia',
  },
  paymentKinds: {
    payment: 'Cobro',
    refund: 'Devolución',
  },
  activeStatus: 'Activo',
};

export const csvExportsErrors: Translation<typeof en.csvExportsErrors> = {};

export const csvExportsConsequences: Translation<typeof en.csvExportsConsequences> = {};
