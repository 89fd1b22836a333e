import type { Translation } from '../../translation';
import type * as en from '../en/expenses';

export const expenses: Translation<typeof en.expenses> = {
  title: 'Gastos',
  add: 'Añadir un gasto',
  total: 'Gastado',
  count_one: '{{count}} gasto',
  count_other: '{{count}} gastos',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  hasReceipt: 'Con recibo',
  empty: {
    title: 'Sin gastos este mes',
    hint: 'Anota alquiler, libros o transporte para ver lo que ganas de verdad.',
  },
  editor: {
    createTitle: 'Nuevo gasto',
    editTitle: 'Editar gasto',
    category: 'Categoría',
    categoryPlaceholder: 'Escribe una o elige abajo',
    suggestions: 'Categorías sugeridas',
    note: 'Observaciones',
    delete: 'Eliminar gasto',
    deleteTitle: '¿Eliminar este gasto?',
    deleteMessage:
      'Se quitan {{amount}} de tus gastos y estadísticas, junto con la foto del recibo si la hay.',
    deleted: 'Gasto eliminado',
  },
  receipt: {
    title: 'Recibo',
    hint: 'Guarda una foto del recibo como justificante.',
    add: 'Añadir una foto',
    replace: 'Cambiar',
    view: 'Ver el recibo',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
  },
  categories: {
    materials: 'Material',
    rent: 'Alquiler',
    travel: 'Transporte',
    software: 'Software',
    advertising: 'Publicidad',
    utilities: 'Suministros',
  },
};
