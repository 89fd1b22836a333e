import type { Translation } from '../../translation';
import type * as en from '../en/more';

export const more: Translation<typeof en.more> = {
  teaching: 'Enseñanza',
  money: 'Dinero',
  notebook: 'Cuaderno',
  Classes: {
    title: 'Grupos',
    detail: 'Horarios, precios y alumnos',
  },
  Absences: {
    title: 'Faltas y recuperaciones',
    detail: 'A quién le debes una clase',
  },
  Planner: {
    title: 'Planificador',
    detail: 'Planes de clase y avisos',
  },
  Teachers: {
    title: 'Profesores',
    detail: 'Contacto, clases y remuneración',
  },
  DaysOff: {
    title: 'Días libres',
    detail: 'Festivos y vacaciones',
  },
  PackageTemplates: {
    title: 'Bonos',
    detail: 'Los bonos que vendes',
  },
  Expenses: {
    title: 'Gastos',
    detail: 'Costes y recibos',
  },
  Statistics: {
    title: 'Estadísticas',
    detail: 'Ingresos, clases y asistencia',
  },
  CsvExports: {
    title: 'Exportar para la gestoría',
    detail: 'Tus datos en hojas de cálculo',
  },
  Backups: {
    detail: 'Guarda una copia fuera del teléfono',
  },
  Settings: {
    detail: 'Tu marca, normas, idioma y bloqueo',
  },
};
