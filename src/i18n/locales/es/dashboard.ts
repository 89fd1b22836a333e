import type { Translation } from '../../translation';
import type * as en from '../en/dashboard';

export const dashboard: Translation<typeof en.dashboard> = {
  greeting: 'Hola, {{name}}',
  empty: {
    title: 'Un cuaderno por estrenar',
    hint: 'Aquí verás tus clases del día.',
    createClass: 'Crea tu primer grupo',
    addStudent: 'Añadir un alumno',
  },
  add: {
    session: 'Clase suelta',
    student: 'Nuevo alumno',
    class: 'Nuevo grupo',
    payment: 'Registrar pago',
    package: 'Vender bono',
    expense: 'Nuevo gasto',
  },
  hero: {
    current: 'Ahora · hasta {{time}}',
    ended: 'Terminó · {{time}}',
    next: 'Próxima',
    tomorrow: 'Mañana',
    allPresent: 'Todos presentes',
    restPresent: 'Resto presente',
    marked_one: '{{count}} presente',
    marked_other: '{{count}} presentes',
    deducted_one: '{{count}} con bono',
    deducted_other: '{{count}} con bono',
    charged: '{{amount}} por cobrar',
    undone: 'Asistencia deshecha',
  },
  today: {
    empty: 'Hoy no hay clases.',
  },
  plans: {
    title: 'Planes de hoy',
  },
  seeAll: 'Ver todo',
  attention: {
    title: 'Requiere atención',
    seeAll: 'Ver todo ({{total}})',
    itemCount_one: '{{count}} aviso',
    itemCount_other: '{{count}} avisos',
    empty: {
      title: 'Todo al día',
      hint: 'Ahora no hay nada pendiente.',
    },
    kinds: {
      overdue: 'Vencido',
      unmarked: 'Sin pasar lista',
      exhaustedPackage: 'Bono agotado',
      dueSoon: 'Vence pronto',
      endingPackage: 'Bonos por acabar',
      absence: 'Recuperaciones',
      owing: 'Pendiente de pago',
      backup: 'Copia de seguridad',
    },
    groups: {
      overdue: '{{total}} alumnos con pagos vencidos',
      unmarked: '{{total}} clases sin pasar lista',
      exhaustedPackage: '{{total}} alumnos han agotado su bono',
      dueSoon: '{{total}} pagos vencen pronto',
      endingPackage: '{{total}} bonos están por acabar',
      absence: '{{total}} faltas por recuperar',
      owing: '{{total}} alumnos aún no han pagado',
    },
    debt: {
      title: '{{name}} debe {{amount}}',
      invoiceCount: '{{total}} notas de cobro',
      opening: 'Saldo inicial',
      overdue_one: '{{count}} día de retraso',
      overdue_other: '{{count}} días de retraso',
      dueToday: 'vence hoy',
      due: 'vence el {{date}}',
    },
    unmarked: '{{name}}: falta pasar lista',
    package: {
      exhausted: '{{name}} ha agotado su bono',
      low_one: 'A {{name}} le queda {{count}} clase',
      low_other: 'A {{name}} le quedan {{count}} clases',
      expiring: 'El bono de {{name}} caduca pronto',
      validUntil: 'válido hasta el {{date}}',
      renew: 'Véndele otro bono',
      dismiss: 'Descartar el aviso de {{name}}',
      dismissed: 'Oculto hasta el próximo bono',
    },
    absence: {
      title: '{{name}} debe recuperar una clase',
      past: 'Faltó a {{name}} el {{date}}',
      future: 'Faltará a {{name}} el {{date}}',
    },
    backup: {
      title: 'Toca hacer una copia',
      hint: 'Los últimos cambios solo están en este móvil',
    },
  },
};

export const dashboardErrors: Translation<typeof en.dashboardErrors> = {};

export const dashboardConsequences: Translation<typeof en.dashboardConsequences> = {};
