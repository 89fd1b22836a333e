import type { Translation } from '../../translation';
import type * as en from '../en/statistics';

export const statistics: Translation<typeof en.statistics> = {
  title: 'Estadísticas',
  units: {
    month: 'Mes',
    quarter: 'Trimestre',
    year: 'Año',
    custom: 'Fechas',
  },
  quarterTitle: 'T{{quarter}} {{year}}',
  yearTitle: '{{year}}',
  previousPeriod: 'Periodo anterior',
  nextPeriod: 'Periodo siguiente',
  range: {
    title: 'Elige las fechas',
    startDate: 'Desde',
    endDate: 'Hasta',
    submit: 'Ver estadísticas',
    presets: {
      thisMonth: 'Este mes',
      lastMonth: 'Mes pasado',
      lastSixMonths: 'Últimos 6 meses',
      thisYear: 'Este año',
      lastYear: 'Año pasado',
    },
  },
  net: 'Neto',
  income: 'Ingresos',
  expenses: 'Gastos',
  comparison: 'Comparado con {{period}}',
  noChange: 'Sin cambios',
  noMoney: 'No hay ingresos ni gastos en este periodo.',
  moneyChart: 'Gráfico de ingresos y gastos',
  showFigures: 'Ver cifras',
  sessions: {
    title: 'Clases por semana',
    average: '{{average}} de media',
    held_one: '{{count}} clase impartida',
    held_other: '{{count}} clases impartidas',
    empty: 'No se impartieron clases en este periodo.',
    showWeeks: 'Ver semanas',
  },
  attendance: {
    title: 'Asistencia',
    rate: '{{percent}} %',
    attended: 'Presente o con retraso: {{number}}',
    excused: 'Justificadas: {{number}}',
    unexcused: 'Sin avisar: {{number}}',
    empty: 'No se pasó lista en este periodo.',
  },
  categories: {
    title: 'Gastos por categoría',
    empty: 'No hay gastos en este periodo.',
  },
  quarterLabel: 'T{{quarter}} {{year}}',
  figuresTitle: 'Ingresos, gastos y neto',
};
