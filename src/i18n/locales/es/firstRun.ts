import type { Translation } from '../../translation';
import type * as en from '../en/firstRun';

export const firstRun: Translation<typeof en.firstRun> = {
  welcome: 'Te damos la bienvenida a Chalkbook',
  tagline: 'Clases, asistencia y cobros. Sin registrarte: todo se queda en tu teléfono.',
  language: 'Idioma',
  businessTitle: 'Ponle nombre a tu cuaderno',
  businessHint: 'Podrás cambiar estos datos en Ajustes.',
  businessName: 'Nombre del negocio',
  businessNameHint: 'También vale tu nombre. Las familias lo verán en las notas de cobro.',
  currency: 'Moneda',
  start: 'Empezar',
  defaultBillingPolicy:
    'Por favor, realiza el pago antes del vencimiento indicado. Los bonos pueden usarse hasta su caducidad. Lo pagado de más se descuenta del siguiente cobro.',
  defaultDiaryPolicy:
    'Si no puedes venir, avísame con antelación y buscaremos otro día para recuperar la clase. Las faltas sin avisar se cobran. Las clases que yo cancele, no.',
};
