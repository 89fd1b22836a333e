import type { Translation } from '../../translation';
import type * as en from '../en/reminders';

export const reminders: Translation<typeof en.reminders> = {
  title: 'Avisos',
  leadTime: 'Antes de clases y planes',
  lead: {
    atStart: 'Al empezar',
    minutes_one: '{{count}} minuto antes',
    minutes_other: '{{count}} minutos antes',
    hours_one: '{{count}} hora antes',
    hours_other: '{{count}} horas antes',
  },
  undetermined: {
    title: 'Que no se te pase ninguna clase',
    message: 'Chalkbook puede avisarte antes de cada clase y plan.',
    action: 'Activar avisos',
  },
  denied: {
    title: 'Notificaciones desactivadas',
    message:
      'Chalkbook no podrá avisarte hasta que permitas las notificaciones. Todo lo demás funciona igual.',
    action: 'Abrir los ajustes del teléfono',
  },
  inexact: {
    title: 'Los avisos pueden llegar tarde',
    message: 'Permite las alarmas y recordatorios para que lleguen a su hora.',
    action: 'Permitir',
  },
  renewal: {
    title: 'Abre Chalkbook para seguir recibiendo avisos',
    body: 'Los próximos avisos se programan al abrir la app.',
  },
};
